import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Pour } from '../../models/pour';
import { toDateString } from '../../utils/dates';
import { hasAdditions, type RestorePreview } from '../../workflows/backup/previewRestore';
import { RestoreCountList } from './RestoreCountList';

const MAX_LISTED_TITLE_COUNT = 3;

export function PreviewSummary({ preview }: { preview: RestorePreview }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = t('restore.backupDate', { date: formatDate(toDateString(preview.createdAt)) });
  useAnnouncement(title);
  return (
    <>
      <ListGroup>
        <ListRow
          title={title}
          subtitle={t('common.pourCount', { count: preview.backupPourCount })}
          leading={<IconCircle icon="folder-zip-outline" tone="info" />}
        />
      </ListGroup>
      {hasAdditions(preview.counts) && (
        <Section title={t('restore.additions')}>
          <PourTitles pours={preview.plan.newPours} />
          <RestoreCountList counts={preview.counts} />
        </Section>
      )}
      {preview.plan.isLogbookEmpty && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('restore.settingsNote')}
        </AppText>
      )}
    </>
  );
}

function PourTitles({ pours }: { pours: Pour[] }) {
  const { t } = useTranslation();
  if (pours.length === 0) return null;
  const latestPours = pours.slice(-MAX_LISTED_TITLE_COUNT).reverse();
  const otherCount = pours.length - latestPours.length;
  return (
    <ListGroup>
      <ListRow
        title={latestPours.map(pour => pour.title).join(', ')}
        subtitle={otherCount > 0 ? t('restore.otherPours', { count: otherCount }) : undefined}
        leading={<Icon name="view-grid-outline" />}
      />
    </ListGroup>
  );
}
