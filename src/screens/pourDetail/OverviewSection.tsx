import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useToast } from '../../components/feedback/ToastProvider';
import { RatingInput } from '../../components/fields/RatingInput';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/I18nProvider';
import type { PourDetail } from '../../models/pour';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useRatePourMutation } from '../../store/pourApi';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { PropertyTile } from './PropertyTile';

const STAR_SIZE = 30;

/** The title, rating, date, technique and surface of `pour`. */
export function OverviewSection({ pour }: { pour: PourDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatDepth, formatShape, formatSize, formatWriteError } = useFormatters();
  const { openEditWizard, openGallery } = useLogbookNavigation();
  const { showError } = useToast();
  const [ratePour] = useRatePourMutation();
  const { type, shape } = pour.surface;
  const sizeText = formatSize(pour.surface);

  function saveRating(rating: number) {
    ratePour({ pourId: pour.id, rating })
      .unwrap()
      .catch(error => showError(formatWriteError(error)));
  }

  return (
    <View>
      <AppText role="heading" variant="display">
        {pour.title}
      </AppText>
      <View style={styles.ratingRow}>
        <View style={styles.stars}>
          <RatingInput rating={pour.rating} starSize={STAR_SIZE} onChange={saveRating} />
        </View>
        <Touchable hitSlop={{ top: 13, bottom: 13 }} onPress={() => openEditWizard(pour, 'basics')}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('detail.pouredOn', { date: formatDate(pour.pourDate) })}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.tiles}>
        <PropertyTile
          label={t('detail.technique')}
          value={pour.techniqueName}
          onPress={() => openGallery({ techniqueIds: [pour.techniqueId] })}
        />
        <PropertyTile
          label={t('detail.surface')}
          value={t(`terms.surfaceTypes.${type}`)}
          onPress={() => openEditWizard(pour, 'surface')}
        />
        <PropertyTile
          label={formatShape(shape)}
          value={sizeText ?? t('detail.addSize')}
          valueColor={sizeText ? undefined : 'primary'}
          caption={formatDepth(pour.surface)}
          onPress={() => openEditWizard(pour, 'surface')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  // Aligns the first star, instead of its touch target, with the title.
  stars: { marginHorizontal: (STAR_SIZE - MIN_TOUCH_SIZE) / 2 - 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.small },
});
