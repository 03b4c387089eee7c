import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { getYearlySavingPercent, PLAN_IDS, type PlanId } from '../../models/subscription';
import { useGetPlansQuery } from '../../store/billingApi';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  selectEntitlementState,
  type PurchaseOutcome,
  type RestorePurchasesOutcome,
} from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../theme/layout';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

type FormStatus = 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome | RestorePurchasesOutcome;

export function PurchaseForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entitlement } = useAppSelector(selectEntitlementState);
  const { data: plans, isError, refetch } = useGetPlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const [status, setStatus] = useState<FormStatus>('idle');
  const selectedPlan = plans?.find(plan => plan.id === selectedPlanId) ?? plans?.[0];
  const isBusy = status === 'purchasing' || status === 'restoring';

  async function purchaseSelectedPlan() {
    if (!selectedPlan) return;
    setStatus('purchasing');
    setStatus(await dispatch(purchasePlan(selectedPlan.id)));
  }

  async function restoreSubscription() {
    setStatus('restoring');
    setStatus(await dispatch(restorePurchases()));
  }

  function retryStoreRequests() {
    setStatus('idle');
    void refetch();
    void dispatch(refreshEntitlement());
  }

  return (
    <View style={styles.form}>
      {isError && (
        <Notice
          tone="error"
          message={t(entitlement?.active ? 'paywall.unconfirmed' : 'paywall.storeUnreachable')}
        />
      )}
      {!isError && !plans && <PlansSkeleton />}
      {plans && (
        <View role="radiogroup" aria-label={t('paywall.plansLabel')} style={styles.plans}>
          {plans.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              savingPercent={plan.id === 'yearly' ? getYearlySavingPercent(plans) : null}
              isSelected={plan === selectedPlan}
              isDisabled={isBusy}
              onSelect={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </View>
      )}
      <OutcomeNotice status={status} />
      <View style={styles.actions}>
        {isError ? (
          <Button label={t('common.retry')} onPress={retryStoreRequests} />
        ) : (
          <Button
            label={t('paywall.subscribe')}
            isDisabled={isBusy || !selectedPlan}
            isBusy={status === 'purchasing'}
            onPress={purchaseSelectedPlan}
          />
        )}
        <Button
          variant="text"
          label={t('paywall.restore')}
          isDisabled={isBusy}
          isBusy={status === 'restoring'}
          onPress={restoreSubscription}
        />
        {selectedPlan && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t(`paywall.renewal.${selectedPlan.id}`, { price: selectedPlan.displayPrice })}
          </AppText>
        )}
      </View>
    </View>
  );
}

function PlansSkeleton() {
  return (
    <Skeleton style={styles.plans}>
      {PLAN_IDS.map(planId => (
        <SkeletonBlock key={planId} height={PLAN_OPTION_HEIGHT} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}

function OutcomeNotice({ status }: { status: FormStatus }) {
  const { t } = useTranslation();
  switch (status) {
    case 'pending':
    case 'nothingToRestore':
      return <Notice tone="info" message={t(`paywall.outcomes.${status}`)} />;
    case 'purchaseFailed':
    case 'restoreFailed':
      return <Notice tone="error" message={t(`paywall.outcomes.${status}`)} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  form: { gap: spacing.large },
  plans: { gap: spacing.small },
  actions: { gap: spacing.extraSmall },
});
