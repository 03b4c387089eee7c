import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entitlementSchema, isEntitlementValid, type Entitlement, type PlanId } from '../models/subscription';
import type { PurchaseResult } from '../services/billing';
import { readStoredJson } from '../services/keyValueStorage';
import type { AppThunk } from './store';

type CheckStatus = 'pending' | 'succeeded' | 'failed';

export type PurchaseOutcome = PurchaseResult['status'] | 'purchaseFailed';
export type RestorePurchasesOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

type EntitlementState = {
  entitlement: Entitlement | null;
  hasAccess: boolean;
  /** The outcome of the latest app store check since launch. */
  checkStatus: CheckStatus;
};

const initialState: EntitlementState = { entitlement: null, hasAccess: false, checkStatus: 'pending' };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlementState: (_state, action: PayloadAction<EntitlementState>) => action.payload,
  },
  selectors: {
    selectEntitlementState: state => state,
    selectHasAccess: state => state.hasAccess,
  },
});

export const { selectEntitlementState, selectHasAccess } = entitlementSlice.selectors;

function updateAccess(entitlement: Entitlement | null, checkStatus: CheckStatus): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const hasAccess = isEntitlementValid(entitlement, clock.getTimestamp());
    dispatch(entitlementSlice.actions.setEntitlementState({ entitlement, hasAccess, checkStatus }));
  };
}

export function applyStoreEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, _getState, { keyValueStorage, crashReporter }) => {
    dispatch(updateAccess(entitlement, 'succeeded'));
    // The app store has confirmed the entitlement, so a failure to cache it must not deny access.
    keyValueStorage.setItem('entitlement', JSON.stringify(entitlement)).catch(crashReporter.reportError);
  };
}

export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage, crashReporter }) => {
    const entitlement = await readStoredJson(keyValueStorage, 'entitlement', entitlementSchema).catch(
      crashReporter.reportError,
    );
    dispatch(updateAccess(entitlement ?? null, 'pending'));
  };
}

/** If the app store is unreachable, the cached entitlement decides access and retains its `checkedAt`. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const cachedEntitlement = selectEntitlementState(getState()).entitlement;
    const storeEntitlement = await billing.getEntitlement().catch(() => null);
    // A purchase that completed during the check is more recent than its result.
    if (selectEntitlementState(getState()).entitlement !== cachedEntitlement) return;
    dispatch(
      storeEntitlement ? applyStoreEntitlement(storeEntitlement) : updateAccess(cachedEntitlement, 'failed'),
    );
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing, crashReporter }) => {
    const result = await billing.purchase(planId).catch(crashReporter.reportError);
    if (!result) return 'purchaseFailed';
    if (result.status === 'purchased') dispatch(applyStoreEntitlement(result.entitlement));
    return result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<RestorePurchasesOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore().catch(() => null);
    if (!entitlement) return 'restoreFailed';
    dispatch(applyStoreEntitlement(entitlement));
    return entitlement.active ? 'restored' : 'nothingToRestore';
  };
}
