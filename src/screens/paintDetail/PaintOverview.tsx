import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useOpenPurchaseUrl } from '../../components/paint/useOpenPurchaseUrl';
import { TitleRow } from '../../components/TitleRow';
import type { PaintDetail } from '../../database/paintRepository';
import { useFormatters } from '../../i18n/I18nProvider';
import { spacing } from '../../theme/layout';

type PaintOverviewProps = { paint: PaintDetail; onAddLink: () => void; onDelete: () => void };

export function PaintOverview({ paint, onAddLink, onDelete }: PaintOverviewProps) {
  const { t } = useTranslation();
  const openPurchaseUrl = useOpenPurchaseUrl();
  const { colorName, brand, swatchHex, purchaseUrl, usageCount, meanRating } = paint;
  return (
    <View style={styles.overview}>
      <View style={styles.names}>
        <AppText role="heading" variant="display">
          {colorName}
        </AppText>
        <AppText color="onSurfaceVariant">{swatchHex ? `${brand} · ${swatchHex}` : brand}</AppText>
      </View>
      {purchaseUrl ? (
        <Button
          icon="cart-outline"
          label={t('paints.detail.buyAgain')}
          onPress={() => openPurchaseUrl(purchaseUrl)}
        />
      ) : (
        <Button
          icon="link-variant-plus"
          variant="tonal"
          label={t('paints.detail.addLink')}
          onPress={onAddLink}
        />
      )}
      <View style={styles.usage}>
        {meanRating === null ? (
          <UnusedPaintCard onDelete={onDelete} />
        ) : (
          <TitleRow variant="heading" title={t('paints.detail.usedIn', { count: usageCount })}>
            <MeanRating meanRating={meanRating} />
          </TitleRow>
        )}
      </View>
    </View>
  );
}

function MeanRating({ meanRating }: { meanRating: number }) {
  const { t } = useTranslation();
  const rating = useFormatters().formatMeanRating(meanRating);
  return (
    <View
      accessible
      role="img"
      aria-label={t('paints.detail.averageLabel', { rating })}
      style={styles.rating}
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {rating}
      </AppText>
      <Icon name="star" size={15} color="rating" />
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('paints.detail.average')}
      </AppText>
    </View>
  );
}

function UnusedPaintCard({ onDelete }: { onDelete: () => void }) {
  const { t } = useTranslation();
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.names}>
        <AppText role="heading" variant="heading">
          {t('paints.detail.unusedTitle')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('paints.detail.unusedMessage')}</AppText>
      </View>
      <Button
        icon="trash-can-outline"
        variant="danger"
        label={t('paints.detail.delete')}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.large, padding: spacing.screen, paddingBottom: spacing.medium },
  names: { gap: spacing.extraSmall },
  usage: { marginTop: spacing.small },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  card: { gap: spacing.large },
});
