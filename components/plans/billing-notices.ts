import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { BillingResult } from '@/stores/billing-store';

interface BillingNotice {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
}

export const BILLING_NOTICES: Record<BillingResult, BillingNotice> = {
  purchased: {
    title: 'Purchase complete',
    message: 'There’s no limit on open jobs now.',
    tone: 'success',
    icon: 'check-circle-outline',
  },
  scheduled: {
    title: 'Plan change confirmed',
    message: 'The new plan starts when your current one renews.',
    tone: 'success',
    icon: 'calendar-check-outline',
  },
  pending: {
    title: 'Purchase pending',
    message: 'Pro starts once the store confirms it.',
    tone: 'warning',
    icon: 'clock-outline',
  },
  suspended: {
    title: 'Your subscription is on hold',
    message: 'Resume it or update your payment.',
    tone: 'warning',
    icon: 'pause-circle-outline',
  },
  cancelled: {
    title: 'Purchase canceled',
    message: 'You weren’t charged.',
    tone: 'neutral',
    icon: 'information-outline',
  },
  failed: {
    title: 'The purchase didn’t go through',
    message: 'Check your signal and payment method.',
    tone: 'error',
    icon: 'alert-circle-outline',
  },
  restored: {
    title: 'Purchases restored',
    message: 'Pro is active on this phone.',
    tone: 'success',
    icon: 'check-circle-outline',
  },
  nothing_to_restore: {
    title: 'Nothing to restore',
    message: 'This store account has no active plan.',
    tone: 'neutral',
    icon: 'information-outline',
  },
  restore_failed: {
    title: 'Purchases weren’t restored',
    message: 'Check your signal and store sign-in.',
    tone: 'error',
    icon: 'alert-circle-outline',
  },
  not_stored: {
    title: 'Your plan wasn’t saved on this phone',
    message: 'Free up some space, then tap Restore purchases. You won’t pay twice.',
    tone: 'error',
    icon: 'alert-circle-outline',
  },
};
