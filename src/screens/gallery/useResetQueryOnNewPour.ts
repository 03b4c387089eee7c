import { useEffect, useRef } from 'react';
import { resetSearchAndFilters } from '../../store/gallerySlice';
import { useAppDispatch } from '../../store/hooks';

/** When `totalCount` increases, clears the search and filters that could hide the new pour. */
export function useResetQueryOnNewPour(totalCount: number | undefined): void {
  const dispatch = useAppDispatch();
  const previousCountRef = useRef(Infinity);

  useEffect(() => {
    if (totalCount === undefined) return;
    if (totalCount > previousCountRef.current) dispatch(resetSearchAndFilters({}));
    previousCountRef.current = totalCount;
  }, [dispatch, totalCount]);
}
