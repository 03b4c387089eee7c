import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from './EmptyState';

type NoMatchesStateProps = { title: string; message: string; children?: ReactNode };

/** The empty result of a search. It appears during typing, so it avoids the keyboard. */
export function NoMatchesState(props: NoMatchesStateProps) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <EmptyState isAnnounced icon="magnify" {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
