import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { CoverThumbnail } from '../../components/PourCover';
import type { PourConflict } from '../../models/backup/restorePlan';
import { getCover } from '../../models/pour';
import { spacing } from '../../theme/layout';

const VERSIONS = ['local', 'backup'] as const;

type ConflictRowProps = {
  conflict: PourConflict;
  isReplaced: boolean;
  onChange: (isReplaced: boolean) => void;
};

export function ConflictRow({ conflict, isReplaced, onChange }: ConflictRowProps) {
  const { t } = useTranslation();
  const { localPour, backupPour, differingFields, removedPhotoCount } = conflict;
  const fields = differingFields.map(field => t(`restore.conflicts.fields.${field}`)).join(', ');

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <CoverThumbnail cover={getCover(localPour)} size={60} />
        <View style={styles.labels}>
          <AppText variant="cardTitle">{localPour.title}</AppText>
          {backupPour.title !== localPour.title && (
            <AppText variant="secondary">
              {t('restore.conflicts.backupTitle', { title: backupPour.title })}
            </AppText>
          )}
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('restore.conflicts.differences', { fields })}
          </AppText>
          {backupPour.updatedAt > localPour.updatedAt && (
            <AppText variant="secondaryMedium" color="primary">
              {t('restore.conflicts.backupIsNewer')}
            </AppText>
          )}
        </View>
      </View>
      <SegmentedControl
        label={t('restore.conflicts.choiceLabel', { title: localPour.title })}
        values={VERSIONS}
        selectedValue={isReplaced ? 'backup' : 'local'}
        getLabel={version => t(`restore.conflicts.choices.${version}`)}
        onChange={version => onChange(version === 'backup')}
      />
      {isReplaced && removedPhotoCount > 0 && (
        <AppText variant="secondary" color="error">
          {t('restore.conflicts.removedPhotos', { count: removedPhotoCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.medium, padding: spacing.row },
  summary: { flexDirection: 'row', gap: spacing.medium },
  labels: { flex: 1 },
});
