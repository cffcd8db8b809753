import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Banner } from '@/components/ui/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen, useBottomPadding } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useBillingStore } from '@/context/billing-context';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useProfile } from '@/hooks/use-profile';
import { getPlanName } from '@/lib/billing/plan-catalog';

import { BILLING_NOTICES } from './billing-notices';
import { FreePlanCard, PaidPlanCard } from './current-plan-card';
import { PlanOptions } from './plan-options';
import { PurchaseTerms } from './purchase-terms';
import { useBillingActions } from './use-billing-actions';

/** `isBeforeNewJob` carries on to the Job form once there is a plan. */
export function PlansScreen({ isBeforeNewJob }: { isBeforeNewJob: boolean }): ReactElement {
  const billingStore = useBillingStore();
  const prices = useStore(billingStore.prices);
  const { planId } = useProfile();
  const { runningOperation, result, buyPlan, restorePurchases } = useBillingActions();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding() - SPACING.md;

  const plans = prices.status === 'ready' ? prices.plans : [];
  const selectedPlan = plans.find(({ id }) => id === (chosenPlanId ?? planId)) ?? plans[0];
  const isSubscribed = planId !== undefined;
  const isOnHold = result === 'suspended';
  const canSwitchPlan = selectedPlan !== undefined && selectedPlan.id !== planId;
  const showsBuyButton = !isOnHold && (!isSubscribed || canSwitchPlan);
  const buyVerb = isSubscribed ? 'Switch to' : 'Buy';

  useEffect(() => {
    void billingStore.loadPrices();
    // The next visit would otherwise show and announce this result before its own.
    return billingStore.resetPrices;
  }, [billingStore]);
  useContinueToNewJob(isBeforeNewJob ? planId : undefined);

  return (
    <Screen>
      <AppBar title="Plans" navigationType="close" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PlansHeading isSubscribed={isSubscribed} />
        {isSubscribed ? <PaidPlanCard planId={planId} /> : <FreePlanCard />}
        <PlanOptions
          prices={prices}
          selectedPlanId={selectedPlan?.id}
          isDisabled={runningOperation !== undefined}
          onSelect={setChosenPlanId}
          onRetry={billingStore.loadPrices}
        />
        <View style={styles.spacer} />
        <View
          // Shows a result from its first line, and as many of the buttons under it as fit.
          onLayout={({ nativeEvent }) =>
            result && scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y })
          }
          style={styles.actions}
        >
          {result && <Banner {...BILLING_NOTICES[result]} style={styles.notice} />}
          {showsBuyButton && (
            <ActionButton
              label={selectedPlan ? `${buyVerb} ${getPlanName(selectedPlan.id)}` : 'Buy'}
              isDisabled={!selectedPlan || runningOperation === 'restore'}
              isBusy={runningOperation === 'buy'}
              onPress={() => selectedPlan && buyPlan(selectedPlan.id)}
            />
          )}
          {(isSubscribed || isOnHold) && <ManageSubscriptionButton />}
          <ActionButton
            label="Restore purchases"
            variant="text"
            isDisabled={runningOperation === 'buy'}
            isBusy={runningOperation === 'restore'}
            onPress={restorePurchases}
          />
          <PurchaseTerms plan={selectedPlan} />
        </View>
      </ScrollView>
    </Screen>
  );
}

/** Replaces Plans with the Job form once `planId` is set, unless Terms or Privacy is open over it. */
function useContinueToNewJob(planId: string | undefined): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { showSnackbar } = useSnackbar();

  useEffect(() => {
    if (planId === undefined || !isFocused) return;
    showSnackbar(`You’re on ${getPlanName(planId)}`);
    router.replace('/jobs/new');
  }, [planId, isFocused, router, showSnackbar]);
}

function PlansHeading({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      {!isShortWindow && <IconTile icon="infinity" size={64} />}
      <Typography role="heading" variant={isShortWindow ? 'heading' : 'screenTitle'}>
        {isSubscribed ? 'You’re on Pro' : 'Keep as many jobs open as you need'}
      </Typography>
    </>
  );
}

function ManageSubscriptionButton(): ReactElement {
  const { billing } = useServices();
  const management = useAsyncAction(
    () => billing.openSubscriptionManagement(),
    'The store didn’t open. Check your signal and try again.',
  );
  return (
    <ActionButton
      label="Manage subscription"
      icon="open-in-new"
      variant="secondary"
      isBusy={management.isRunning}
      onPress={management.run}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  // Holds the buttons at the bottom of a phone, and near the prices on a tablet.
  spacer: { flexGrow: 1, maxHeight: 180, marginTop: -SPACING.md },
  actions: { gap: SPACING.sm },
  notice: { marginBottom: SPACING.xs },
});
