import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RatingInput } from '../../../components/fields/RatingInput';
import { RATINGS } from '../../../models/pour';
import { spacing } from '../../../theme/layout';

type RatingCardProps = { rating: number | null; onChange: (rating: number) => void };

export function RatingCard({ rating, onChange }: RatingCardProps) {
  const { t } = useTranslation();
  const ratingKey = RATINGS.find(value => value === rating);
  return (
    <Card style={styles.card}>
      <RatingInput rating={rating} starSize={50} onChange={onChange} />
      <AppText variant="bodyStrong" align="center" style={styles.label}>
        {t(ratingKey ? `wizard.basics.ratings.stars${ratingKey}` : 'wizard.basics.unrated')}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t('wizard.basics.ratingHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.medium, paddingVertical: spacing.screen },
  label: { marginTop: spacing.small },
});
