import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.extraSmall },
  message: { flex: 1 },
});
