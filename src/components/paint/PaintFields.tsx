import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useFormatters } from '../../i18n/I18nProvider';
import { TEXT_RULES } from '../../models/fields';
import type { Paint } from '../../models/paint';
import { parsePurchaseUrl, type PaintInput } from '../../models/paintInput';
import { listBrandSuggestions, listColorSuggestions, setColorName } from '../../models/paintSuggestions';
import { spacing } from '../../theme/layout';
import { TextField } from '../fields/TextField';
import { useSheetAutoFocus } from '../modals/useSheetAutoFocus';
import { PaintSuggestionField } from './PaintSuggestionField';
import { SwatchField } from './SwatchField';

type PaintFieldsProps = {
  input: PaintInput;
  onChange: (input: PaintInput) => void;
  hasLinkField: boolean;
  /** Enables the messages that would be premature during typing, such as those for empty fields. */
  isSubmitted: boolean;
  /** Their brands and color names are suggested before the starter lists, in this order. */
  libraryPaints?: Paint[];
  isLinkAutoFocused?: boolean;
};

export function PaintFields({
  input,
  onChange,
  hasLinkField,
  isSubmitted,
  libraryPaints,
  isLinkAutoFocused = false,
}: PaintFieldsProps) {
  const { t } = useTranslation();
  const linkRef = useSheetAutoFocus(isLinkAutoFocused);
  const { formatTextError } = useFormatters();
  const brandRef = useRef<TextInput>(null);
  const colorSuggestions = useMemo(() => listColorSuggestions(libraryPaints), [libraryPaints]);
  const brandSuggestions = useMemo(() => listBrandSuggestions(libraryPaints), [libraryPaints]);

  function getNameError(field: 'colorName' | 'brand'): string | undefined {
    if (!isSubmitted && input[field].trim() === '') return undefined;
    return formatTextError(input[field], TEXT_RULES[field], t(`paints.fields.${field}Required`));
  }

  function getLinkError(): string | undefined {
    const result = parsePurchaseUrl(input.linkText);
    if (!isSubmitted || result.isValid) return undefined;
    return t(`paints.fields.linkErrors.${result.errorCode}`, { maxLength: TEXT_RULES.purchaseUrl.maxLength });
  }

  return (
    <View style={styles.fields}>
      <PaintSuggestionField
        label={t('paints.fields.colorName')}
        placeholder={t('paints.fields.colorNamePlaceholder')}
        value={input.colorName}
        suggestions={colorSuggestions}
        errorMessage={getNameError('colorName')}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={colorName => onChange(setColorName(input, colorName, colorSuggestions))}
        onSubmitEditing={() => brandRef.current?.focus()}
      />
      <PaintSuggestionField
        ref={brandRef}
        label={t('paints.fields.brand')}
        placeholder={t('paints.fields.brandPlaceholder')}
        value={input.brand}
        suggestions={brandSuggestions}
        errorMessage={getNameError('brand')}
        onChangeText={brand => onChange({ ...input, brand })}
      />
      <SwatchField
        text={input.swatchText}
        isSubmitted={isSubmitted}
        onChangeText={swatchText => onChange({ ...input, swatchText, isSwatchPrefilled: false })}
      />
      {hasLinkField && (
        <TextField
          label={t('paints.fields.link')}
          placeholder={t('paints.fields.linkPlaceholder')}
          value={input.linkText}
          errorMessage={getLinkError()}
          ref={linkRef}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={linkText => onChange({ ...input, linkText })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.large },
});
