import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { ListGroup } from '../../../components/ListGroup';
import { useFormatters } from '../../../i18n/I18nProvider';
import type { LineInput } from '../../../models/lineInput';
import type { RecipeLine } from '../../../models/recipe';

type LineSwitchesProps = {
  input: LineInput;
  /** The parsed `input`, or null while it is invalid. */
  editedLine: RecipeLine | null;
  isInMix: boolean;
  onChange: (changes: Partial<LineInput>) => void;
};

export function LineSwitches({ input, editedLine, isInMix, onChange }: LineSwitchesProps) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();

  // Published ratios disagree on whether paint or medium comes first, so both sides are named.
  function formatPerCupHint(): string {
    const isRatio = input.isPerCup && input.amountUnit === 'parts' && !input.isAsNeeded;
    if (!editedLine || !isRatio) return t('recipe.line.inEachCupHint');
    const amount = formatAmount(editedLine.amount, 'parts');
    return t('recipe.line.perCupRatio', { amount, name: formatLineName(editedLine) });
  }

  return (
    <ListGroup>
      {!isInMix && (
        <SwitchRow
          title={t('terms.inEachCup')}
          subtitle={formatPerCupHint()}
          isOn={input.isPerCup}
          onChange={isPerCup => onChange({ isPerCup })}
        />
      )}
      <SwitchRow
        title={t('terms.asNeeded')}
        isOn={input.isAsNeeded}
        onChange={isAsNeeded => onChange({ isAsNeeded })}
      />
    </ListGroup>
  );
}
