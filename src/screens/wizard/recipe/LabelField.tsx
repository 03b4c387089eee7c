import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { useFormatters } from '../../../i18n/I18nProvider';
import { TEXT_RULES } from '../../../models/fields';
import { getLabelSuggestions, type LabelSuggestion } from '../../../models/labelSuggestions';
import { createLineInput, type LineInput } from '../../../models/lineInput';
import type { NonPaintLine, Recipe } from '../../../models/recipe';
import { useServices } from '../../../services/platformContext';
import { useListRecentLinesQuery } from '../../../store/recipeApi';

type LabelFieldProps = {
  recipe: Recipe;
  line: NonPaintLine;
  input: LineInput;
  onChange: (changes: Partial<LineInput>) => void;
};

export function LabelField({ recipe, line, input, onChange }: LabelFieldProps) {
  const { t } = useTranslation();
  const { formatAmount, formatTextError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
  const { data: recentLines = [] } = useListRecentLinesQuery(line.kind);
  const suggestions = getLabelSuggestions(
    { ...line, label: input.label, isPerCup: input.isPerCup },
    recipe,
    recentLines,
  );

  function formatSuggestion({ label, recentLine }: LabelSuggestion): string {
    if (!recentLine) return label;
    const amount = formatAmount(recentLine.amount, recentLine.amountUnit);
    return t('recipe.nameWithAmount', { name: label, amount });
  }

  function applySuggestion({ label, recentLine }: LabelSuggestion) {
    Keyboard.dismiss();
    if (!recentLine) return onChange({ label });
    const { amount, amountUnit, isAsNeeded } = createLineInput(recentLine, decimalSeparator);
    onChange({ label, amount, amountUnit, isAsNeeded });
  }

  return (
    <FormField>
      <TextField
        label={t('common.name')}
        placeholder={t(`recipe.line.labelPlaceholders.${line.kind}`)}
        value={input.label}
        errorMessage={formatTextError(input.label, TEXT_RULES.lineLabel)}
        autoCorrect={false}
        onChangeText={label => onChange({ label })}
      />
      {suggestions.length > 0 && (
        <ChipGroup isScrollable>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.label}
              label={formatSuggestion(suggestion)}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </FormField>
  );
}
