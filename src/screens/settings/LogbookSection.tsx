import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/fields/FormField';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/I18nProvider';
import { getGoToTechniques } from '../../models/technique';
import { useAppNavigation } from '../../navigation/routes';
import { useListTagsQuery } from '../../store/tagApi';
import { useListTechniquesQuery } from '../../store/techniqueApi';
import { useBackupSummary } from '../shared/useBackupSummary';

export function LogbookSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { data: techniques } = useListTechniquesQuery();
  const { data: tags } = useListTagsQuery();
  const backupSummary = useBackupSummary();
  return (
    <FormField label={t('settings.logbook')}>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('techniques.title')}
          value={techniques && t('settings.goToCount', { count: getGoToTechniques(techniques).length })}
          leading={<Icon name="water-outline" />}
          onPress={() => navigation.navigate('Techniques')}
        />
        <ListRow
          hasChevron
          title={t('tags.title')}
          value={tags && formatNumber(tags.length)}
          leading={<Icon name="tag-outline" />}
          onPress={() => navigation.navigate('Tags')}
        />
        <ListRow
          hasChevron
          title={t('backup.title')}
          subtitle={backupSummary && [backupSummary.title, backupSummary.changes].filter(Boolean).join(' · ')}
          leading={<Icon name="archive-arrow-up-outline" />}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
    </FormField>
  );
}
