import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { centeredColumn, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title: string;
  exitAction?: 'back' | 'close';
  onExit: () => void;
};

export function ScreenHeader({ title, exitAction = 'back', onExit }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exitAction === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${exitAction}`)}
        onPress={() => onExit()}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...centeredColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
});
