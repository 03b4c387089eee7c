import { useAppDispatch } from '../../store/hooks';
import { logbookApi } from '../../store/logbookApi';

/** Returns a function that repeats every subscribed query. One fault usually fails several of them. */
export function useRefetchLogbook(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(logbookApi.util.invalidateTags(['Logbook']));
}
