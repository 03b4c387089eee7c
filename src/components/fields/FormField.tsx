import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

type FormFieldProps = {
  label?: string;
  errorMessage?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A small label above a control or a group of rows, and an error message below it. */
export function FormField({ label, errorMessage, children, style }: FormFieldProps) {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <AppText variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});
