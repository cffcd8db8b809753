import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Card } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { RowIconTile } from '@/components/ui/icon-tile';
import { Spinner } from '@/components/ui/spinner';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { getPlanName } from '@/lib/billing/plan-catalog';
import type { BillingPlan } from '@/lib/services/billing';
import type { Prices } from '@/stores/billing-store';

const UNAVAILABLE_TITLE = 'Prices unavailable offline';

interface PlanOptionsProps {
  prices: Prices;
  selectedPlanId: string | undefined;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
  onRetry: () => void;
}

/** The plans with the store's prices, or why they are missing. */
export function PlanOptions({
  prices,
  selectedPlanId,
  isDisabled,
  onSelect,
  onRetry,
}: PlanOptionsProps): ReactElement {
  useAnnouncement(prices.status === 'unavailable' ? UNAVAILABLE_TITLE : undefined);

  if (prices.status === 'ready') {
    return (
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {prices.plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(plan.id)}
          />
        ))}
      </View>
    );
  }
  if (prices.status === 'loading') {
    return (
      <Card style={[styles.placeholder, styles.loading]}>
        <Spinner size="large" accessibilityLabel="Loading prices" />
        <Typography aria-hidden variant="secondary" color="onSurfaceVariant">
          Loading prices…
        </Typography>
      </Card>
    );
  }
  return (
    <Card style={styles.placeholder}>
      <View style={styles.row}>
        <RowIconTile icon="cloud-off-outline" tone="neutral" />
        <View style={styles.fill}>
          <Typography role="alert" weight="semibold">
            {UNAVAILABLE_TITLE}
          </Typography>
          <Typography variant="secondary" color="onSurfaceVariant">
            Your jobs still work without signal.
          </Typography>
        </View>
      </View>
      <ActionButton label="Try again" icon="refresh" variant="secondary" size="compact" onPress={onRetry} />
    </Card>
  );
}

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactElement {
  const colors = useColors();
  const name = getPlanName(plan.id);
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.price} a ${plan.period}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      style={[
        styles.row,
        styles.option,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      />
      <View style={[styles.fill, styles.optionTexts]}>
        <Typography variant="cardTitle">{name}</Typography>
        <Typography variant="secondary" color="onSurfaceVariant">
          <Typography variant="cardTitle" weight="bold">
            {plan.price}
          </Typography>
          {` / ${plan.period}`}
        </Typography>
      </View>
    </Touchable>
  );
}

const OPTION_HEIGHT = SIZE.row + SPACING.sm;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  options: { gap: SPACING.sm },
  option: {
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  optionTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // As tall as the two options, so that nothing moves when the prices arrive.
  placeholder: { minHeight: 2 * OPTION_HEIGHT + SPACING.sm, justifyContent: 'center', gap: SPACING.md },
  loading: { alignItems: 'center' },
});
