import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { useAnnouncement } from '../useAnnouncement';

type StatusHeadingProps = { icon: IconName; tone: Tone; title: string; message: string };

/** Introduces one stage of a backup or restore. Screen readers announce `title`. */
export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: 340,
    paddingTop: spacing.extraLarge,
    paddingBottom: spacing.small,
  },
  title: { marginTop: spacing.small },
});
