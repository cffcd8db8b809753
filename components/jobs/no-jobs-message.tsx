import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Icon } from '@/components/ui/icon';
import { useBottomPadding } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';

import { CloseoutIllustration } from './closeout-illustration';

const MIN_ILLUSTRATION_HEIGHT = 100;

export function NoJobsMessage({ onCreate }: { onCreate: () => void }): ReactElement {
  const paddingBottom = useBottomPadding();
  const { height, fontScale } = useWindowDimensions();
  const illustrationHeight = Math.min(230, (height * 0.28) / fontScale);
  return (
    <>
      <StateMessage
        illustration={
          illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
            <CloseoutIllustration height={illustrationHeight} />
          )
        }
        title="No jobs yet"
        message="Capture the work as you go, then leave the site with a signed PDF."
      >
        <ActionButton label="Create a job" icon="plus" onPress={onCreate} />
      </StateMessage>
      <View style={[styles.privacyNote, { paddingBottom }]}>
        <Icon name="lock-outline" color="onSurfaceVariant" size={16} />
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.privacyText}
        >
          Works without signal. Stays on this phone.
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  privacyText: { flexShrink: 1, fontSize: 13 },
});
