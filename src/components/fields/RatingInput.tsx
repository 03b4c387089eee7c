import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATINGS } from '../../models/pour';
import { useServices } from '../../services/platformContext';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type RatingInputProps = { rating: number | null; starSize: number; onChange: (rating: number) => void };

export function RatingInput({ rating, starSize, onChange }: RatingInputProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectRating(value: number) {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <View style={styles.row}>
      {RATINGS.map(value => (
        <Touchable
          key={value}
          aria-label={t('common.starCount', { count: value })}
          accessibilityState={{ selected: value === rating }}
          onPress={() => selectRating(value)}
          style={styles.star}
        >
          <Icon name={value <= (rating ?? 0) ? 'star' : 'star-outline'} size={starSize} color="rating" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
