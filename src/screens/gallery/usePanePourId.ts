import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import type { GalleryQuery } from '../../models/galleryQuery';
import { useGetPourQuery, useListPoursInfiniteQuery } from '../../store/pourApi';
import { useIsSplitView } from '../../theme/layout';

/**
 * Returns the id of the pour in the detail pane: `selectedPourId`, or else the first result of `query`.
 * That result is stored once per query, because an edit can reorder the results or remove it from them.
 */
export function usePanePourId(query: GalleryQuery, selectedPourId: string | null): string | null {
  const isSplitView = useIsSplitView();
  const { currentData, isFetching } = useListPoursInfiniteQuery(isSplitView ? query : skipToken);
  const [defaultPour, setDefaultPour] = useState<{ id: string; query: GalleryQuery } | null>(null);
  const isDefaultPourDeleted = useGetPourQuery(defaultPour?.id ?? skipToken).currentData === null;

  const firstPourId = isFetching ? undefined : currentData?.pages[0]?.pours[0]?.id;
  const isOutdated = defaultPour?.query !== query || (isDefaultPourDeleted && defaultPour.id !== firstPourId);
  if (firstPourId !== undefined && isOutdated) setDefaultPour({ id: firstPourId, query });

  const defaultPourId = defaultPour && !isDefaultPourDeleted ? defaultPour.id : null;
  return isSplitView ? (selectedPourId ?? defaultPourId) : null;
}
