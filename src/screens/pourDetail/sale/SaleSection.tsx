import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Section } from '../../../components/Section';
import { useFormatters } from '../../../i18n/I18nProvider';
import type { Sale } from '../../../models/sale';
import { spacing } from '../../../theme/layout';

export function SaleSection({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  return (
    <Section title={t('sale.title')}>
      <Card style={styles.card}>
        <IconCircle icon="tag-check-outline" tone="success" size={44} />
        <View style={styles.values}>
          <View style={styles.buyer}>
            <AppText variant="bodyMedium">{t('sale.soldTo', { buyerName: sale.buyerName })}</AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {formatDate(sale.soldOn)}
            </AppText>
            {sale.buyerContact !== '' && (
              <AppText selectable variant="secondary" color="onSurfaceVariant">
                {sale.buyerContact}
              </AppText>
            )}
          </View>
          <AppText variant="heading">{formatPrice(sale.priceMinor, sale.currency)}</AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: spacing.medium },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  buyer: { flexGrow: 1, flexBasis: 140 },
});
