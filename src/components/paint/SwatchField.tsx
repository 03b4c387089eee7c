import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { parseSwatchHex } from '../../models/paintInput';
import { spacing } from '../../theme/layout';
import { Button } from '../Button';
import { FormField } from '../fields/FormField';
import { TextField } from '../fields/TextField';
import { PaintSwatch } from './PaintSwatch';
import { SwatchPicker } from './SwatchPicker';

type SwatchFieldProps = { text: string; onChangeText: (text: string) => void; isSubmitted: boolean };

/** A hex field and a color picker for the same value. The field displays the parsed value on blur. */
export function SwatchField({ text, onChangeText, isSubmitted }: SwatchFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const result = parseSwatchHex(text);
  const hex = result.isValid ? result.value : null;
  const errorMessage = isSubmitted && !result.isValid ? t('paints.fields.swatchInvalid') : undefined;

  function showParsedHex() {
    if (hex && hex !== text) onChangeText(hex);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FormField label={t('paints.fields.swatch')} errorMessage={errorMessage}>
      <View style={styles.row}>
        <TextField
          isLabelHidden
          isErrorMessageHidden
          label={t('paints.fields.swatch')}
          placeholder={t('paints.fields.swatchPlaceholder')}
          value={text}
          errorMessage={errorMessage}
          autoCapitalize="characters"
          autoCorrect={false}
          leading={<PaintSwatch hex={hex} size={30} style={styles.swatch} />}
          onChangeText={onChangeText}
          onBlur={showParsedHex}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Button
          variant="tonal"
          label={t(isPickerOpen ? 'paints.fields.hidePicker' : 'paints.fields.pickColor')}
          onPress={togglePicker}
        />
      </View>
      {isPickerOpen && <SwatchPicker hex={hex} onSelect={onChangeText} />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  field: { flexGrow: 1, flexBasis: 140 },
  swatch: { marginLeft: spacing.medium },
  input: { paddingHorizontal: spacing.small },
});
