import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import { useAppNavigation } from '../../navigation/routes';
import { useCountPoursQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';

const BENEFITS = [
  { id: 'recipes', icon: 'flask-outline' },
  { id: 'scaling', icon: 'resize' },
  { id: 'insights', icon: 'chart-box-outline' },
] as const;

/** The headline, followed by the benefits for a new user, or by the export link when pours exist. */
export function PaywallSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: pourCount = 0 } = useCountPoursQuery(DEFAULT_GALLERY_QUERY);
  return (
    <View style={styles.summary}>
      <AppText variant="secondaryStrong" color="primary">
        {t('common.appName')}
      </AppText>
      <AppText role="heading" variant="display" style={styles.headline}>
        {t('paywall.headline')}
      </AppText>
      {pourCount > 0 ? (
        <Card>
          <ListRow
            hasChevron
            title={t('paywall.poursSafe', { count: pourCount })}
            subtitle={t('paywall.exportPours')}
            leading={<IconCircle icon="shield-check-outline" tone="success" />}
            onPress={() => navigation.navigate('Backup')}
          />
        </Card>
      ) : (
        BENEFITS.map(({ id, icon }) => (
          <View key={id} style={styles.benefit}>
            <Icon name={icon} color="primary" />
            <AppText style={styles.benefitText}>{t(`paywall.benefits.${id}`)}</AppText>
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small },
  headline: { marginBottom: spacing.extraSmall },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  benefitText: { flex: 1 },
});
