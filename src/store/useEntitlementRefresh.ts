import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/platformContext';
import { applyStoreEntitlement, refreshEntitlement } from './entitlementSlice';
import { useAppDispatch } from './hooks';

/** Checks the app store at launch and on each return to the foreground, and applies completed purchases. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useEffect(
    () => billing.addEntitlementListener(entitlement => dispatch(applyStoreEntitlement(entitlement))),
    [billing, dispatch],
  );

  useEffect(() => {
    void dispatch(refreshEntitlement());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void dispatch(refreshEntitlement());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
