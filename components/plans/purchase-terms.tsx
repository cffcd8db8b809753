import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import type { BillingPlan } from '@/lib/services/billing';

const LINKS = [
  { label: 'Terms', href: '/terms' },
  { label: 'Privacy', href: '/privacy' },
] as const;

/** The renewal terms and the two links that both stores require beside a subscription. */
export function PurchaseTerms({ plan }: { plan: BillingPlan | undefined }): ReactElement {
  const router = useRouter();
  const renewal = plan ? `Renews at ${plan.price} a ${plan.period}` : 'Renews automatically';
  return (
    <View>
      <Typography variant="caption" color="onSurfaceVariant" isCentered>
        {renewal} until canceled in your store account.
      </Typography>
      <View style={styles.links}>
        {LINKS.map(({ label, href }) => (
          <Touchable key={href} role="link" onPress={() => router.navigate(href)} style={styles.link}>
            <Typography variant="caption" color="onSurfaceVariant" style={styles.linkText}>
              {label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkText: { textDecorationLine: 'underline' },
});
