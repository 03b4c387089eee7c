import { StyleSheet, View } from 'react-native';
import { filterPaintSuggestions, type PaintSuggestion } from '../../models/paintSuggestions';
import { spacing } from '../../theme/layout';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { PaintSwatch } from './PaintSwatch';

type PaintSuggestionFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  suggestions: PaintSuggestion[];
};

/** A field for a brand or color name, above the `suggestions` that match its text. */
export function PaintSuggestionField({ suggestions, ...fieldProps }: PaintSuggestionFieldProps) {
  const matches = filterPaintSuggestions(suggestions, fieldProps.value);
  return (
    <View style={styles.field}>
      <TextField autoCapitalize="words" autoCorrect={false} {...fieldProps} />
      {matches.length > 0 && (
        <ChipGroup isScrollable>
          {matches.map(({ key, name, hex }) => (
            <Chip
              key={key}
              label={name}
              leading={hex ? <PaintSwatch hex={hex} size={16} /> : undefined}
              onPress={() => fieldProps.onChangeText(name)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});
