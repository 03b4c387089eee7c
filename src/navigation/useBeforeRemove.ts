import { useEffect } from 'react';
import { useAppNavigation } from './routes';

/** While `isEnabled` is true, calls `onRemove` before the current route is removed. */
export function useBeforeRemove(isEnabled: boolean, onRemove: () => void): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (isEnabled) return navigation.addListener('beforeRemove', onRemove);
  }, [navigation, isEnabled, onRemove]);
}
