import { useTranslation } from 'react-i18next';
import { RetryNotice } from '../../../components/feedback/RetryNotice';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import type { PourFilters } from '../../../models/galleryQuery';
import { combineQueries } from '../../../store/combineQueries';
import { useListTagsQuery } from '../../../store/tagApi';
import { useListTechniquesQuery } from '../../../store/techniqueApi';
import { radii } from '../../../theme/layout';
import { OptionChips } from './OptionChips';

type TechniqueAndTagFieldsProps = { filters: PourFilters; onChange: (changes: Partial<PourFilters>) => void };

export function TechniqueAndTagFields({ filters, onChange }: TechniqueAndTagFieldsProps) {
  const { t } = useTranslation();
  const techniquesQuery = useListTechniquesQuery();
  const tagsQuery = useListTagsQuery();
  const { isError, refetch } = combineQueries(techniquesQuery, tagsQuery);

  if (isError) return <RetryNotice message={t('gallery.filter.optionsError')} onRetry={refetch} />;
  if (!techniquesQuery.data || !tagsQuery.data) {
    return (
      <Skeleton>
        <SkeletonBlock width="25%" height={14} />
        <SkeletonBlock width="90%" height={36} borderRadius={radii.full} />
        <SkeletonBlock width="60%" height={36} borderRadius={radii.full} />
      </Skeleton>
    );
  }
  return (
    <>
      <OptionChips
        label={t('gallery.filter.technique')}
        searchLabel={t('gallery.filter.findTechnique')}
        options={techniquesQuery.data}
        selectedIds={filters.techniqueIds}
        onChange={techniqueIds => onChange({ techniqueIds })}
      />
      <OptionChips
        label={t('gallery.filter.tags')}
        searchLabel={t('gallery.filter.findTag')}
        options={tagsQuery.data}
        selectedIds={filters.tagIds}
        onChange={tagIds => onChange({ tagIds })}
      />
    </>
  );
}
