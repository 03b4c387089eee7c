import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { PourCover } from '../../components/PourCover';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Photo } from '../../models/photo';
import { getCover, type PourDetail } from '../../models/pour';
import { spacing } from '../../theme/layout';
import { lightTheme } from '../../theme/theme';
import { CardRecipe } from './CardRecipe';
import { CardText } from './CardText';

const MIN_ASPECT_RATIO = 1 / 4;
const MAX_ASPECT_RATIO = 6;
const PLACEHOLDER_ASPECT_RATIO = 2;

type ShareCardProps = {
  pour: PourDetail;
  isRecipeIncluded: boolean;
  onPhotoLoadEnd: () => void;
  ref: Ref<View>;
};

/** Retains the proportions of `photo`, so that only an extremely long one is cropped. */
function getAspectRatio(photo: Photo | undefined): number {
  if (!photo) return PLACEHOLDER_ASPECT_RATIO;
  return Math.min(Math.max(photo.width / photo.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The view that is captured. It is always light, and opaque to its corners because JPEG has no transparency. */
export function ShareCard({ pour, isRecipeIncluded, onPhotoLoadEnd, ref }: ShareCardProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { surface } = pour;
  const surfaceName = surface.type !== 'other' && t(`terms.surfaceTypes.${surface.type}`);
  return (
    <ThemeProvider theme={lightTheme}>
      <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
        <PourCover
          variant="full"
          cover={getCover(pour)}
          onLoadEnd={onPhotoLoadEnd}
          style={[styles.photo, { aspectRatio: getAspectRatio(pour.photos[0]) }]}
        />
        <View style={styles.content}>
          <View style={styles.labels}>
            <CardText variant="title">{pour.title}</CardText>
            <CardText variant="secondary" color="onSurfaceVariant">
              {[pour.techniqueName, surfaceName, formatSize(surface)].filter(Boolean).join(' · ')}
            </CardText>
          </View>
          {isRecipeIncluded && <CardRecipe recipe={pour.recipe} />}
          <View style={styles.footer}>
            <Icon name="water" size={14} color="primary" />
            <CardText variant="caption" color="onSurfaceVariant">
              {t('common.appName')}
            </CardText>
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: lightTheme.colors.surface },
  photo: { borderRadius: 0 },
  content: {
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.large,
    paddingBottom: spacing.medium,
  },
  labels: { gap: 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderColor: lightTheme.colors.outlineVariant,
  },
});
