import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATINGS } from '../models/pour';
import { Icon } from './Icon';

export function StarRating({ rating, size = 15 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.starCount', { count: rating })} style={styles.row}>
      {RATINGS.map(value => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={size} color="rating" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
