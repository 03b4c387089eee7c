import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { SELECTION_INSET } from '../../../components/SelectionOutline';
import { Touchable } from '../../../components/Touchable';
import type { TechniqueSummary } from '../../../models/technique';
import { spacing } from '../../../theme/layout';
import { SelectableCover } from '../SelectableCover';

const COVER_WIDTH = 104;
const COVER_HEIGHT = 90;

type GoToTilesProps = {
  techniques: TechniqueSummary[];
  selectedId: string | null;
  onSelect: (techniqueId: string) => void;
};

export function GoToTiles({ techniques, selectedId, onSelect }: GoToTilesProps) {
  const { t } = useTranslation();
  if (techniques.length === 0) {
    return (
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('wizard.technique.goToHint')}
      </AppText>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {techniques.map(({ id, name, coverFileName }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={t('wizard.technique.goToTile', { name })}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.tile}
        >
          <SelectableCover
            fileName={coverFileName}
            width={COVER_WIDTH}
            height={COVER_HEIGHT}
            isSelected={id === selectedId}
          />
          {id === selectedId && (
            <View style={styles.checkmark}>
              <IconCircle icon="check-bold" tone="info" size={26} />
            </View>
          )}
          <AppText variant="secondaryStrong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.screen, marginTop: -SELECTION_INSET },
  content: { gap: spacing.extraSmall, paddingHorizontal: spacing.screen - SELECTION_INSET },
  tile: { width: COVER_WIDTH + 2 * SELECTION_INSET },
  checkmark: { position: 'absolute', top: 10, right: 10 },
  name: { marginTop: 2, paddingHorizontal: SELECTION_INSET },
});
