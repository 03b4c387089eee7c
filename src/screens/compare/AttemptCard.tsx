import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AttemptRow } from '../../components/AttemptRow';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useModalController } from '../../components/modals/useModalController';
import { PourCover } from '../../components/PourCover';
import { StarRating } from '../../components/StarRating';
import { useFormatters } from '../../i18n/I18nProvider';
import { getCover, type Pour, type PourSummary } from '../../models/pour';
import { COVER_ASPECT_RATIO, spacing } from '../../theme/layout';

type AttemptChoiceProps = { otherAttempts: PourSummary[]; onSelect: (pourId: string) => void };

function AttemptSheet({ otherAttempts, onSelect, onClosed }: AttemptChoiceProps & { onClosed: () => void }) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  return (
    <BottomSheet controller={controller} title={t('compare.chooseAttempt')}>
      <ListGroup>
        {otherAttempts.map(attempt => (
          <AttemptRow
            key={attempt.id}
            attempt={attempt}
            onPress={() => controller.closeModal(() => onSelect(attempt.id))}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

/** One side of the comparison. It offers to replace `pour` with one of `otherAttempts`. */
export function AttemptCard({ pour, ...choiceProps }: AttemptChoiceProps & { pour: Pour }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.card}>
      <PourCover variant="full" cover={getCover(pour)} style={styles.cover} />
      <AppText variant="heading" numberOfLines={3}>
        {pour.title}
      </AppText>
      <StarRating rating={pour.rating} size={18} />
      <AppText variant="secondary" color="onSurfaceVariant">
        {formatDate(pour.pourDate)}
      </AppText>
      {choiceProps.otherAttempts.length > 0 && (
        <IconButton
          icon="swap-horizontal"
          variant="overlay"
          label={t('compare.replaceAttempt', { title: pour.title })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.swapButton}
        />
      )}
      {isSheetOpen && <AttemptSheet {...choiceProps} onClosed={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  cover: { aspectRatio: COVER_ASPECT_RATIO, marginBottom: 6 },
  swapButton: { position: 'absolute', top: spacing.small, right: spacing.small },
});
