import { useTranslation } from 'react-i18next';
import { CountTiles } from '../../components/backup/CountTiles';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/I18nProvider';
import type { RestoreCounts } from '../../workflows/backup/previewRestore';

export function RestoreCountList({ counts }: { counts: RestoreCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { tagCount, techniqueCount, missingPhotoCount } = counts;
  return (
    <>
      <CountTiles counts={counts} />
      {tagCount + techniqueCount > 0 && (
        <ListGroup>
          {techniqueCount > 0 && (
            <ListRow
              title={t('restore.techniqueCount')}
              value={formatNumber(techniqueCount)}
              leading={<Icon name="water-outline" />}
            />
          )}
          {tagCount > 0 && (
            <ListRow
              title={t('restore.tagCount')}
              value={formatNumber(tagCount)}
              leading={<Icon name="tag-outline" />}
            />
          )}
        </ListGroup>
      )}
      {missingPhotoCount > 0 && (
        <Notice tone="info" message={t('restore.missingPhotos', { count: missingPhotoCount })} />
      )}
    </>
  );
}
