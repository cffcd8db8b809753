import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, useBottomPadding } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { FLOATING_SHADOW, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useJobsState } from '@/hooks/use-jobs-state';
import { useStartNewJob } from '@/hooks/use-start-new-job';

import { JobList } from './job-list';
import { NoJobsMessage } from './no-jobs-message';

export function JobsScreen(): ReactElement {
  const router = useRouter();
  const bottomPadding = useBottomPadding();
  const startNewJob = useStartNewJob();
  const hasJobs = useJobsState(
    ({ summaries, unreadableJobs }) => Object.keys(summaries).length + Object.keys(unreadableJobs).length > 0,
  );

  return (
    <Screen snackbarOffset={hasJobs ? bottomPadding + SIZE.row : 0}>
      <View style={styles.header}>
        <Typography role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          Jobs
        </Typography>
        <RoundButton
          icon="cog-outline"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {hasJobs ? (
        <>
          <JobList />
          <ActionButton
            label="New job"
            icon="plus"
            maxFontScale={MAX_FONT_SCALE.bar}
            onPress={startNewJob}
            style={[styles.newJobButton, { bottom: bottomPadding }]}
          />
        </>
      ) : (
        <NoJobsMessage onCreate={startNewJob} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  newJobButton: {
    position: 'absolute',
    right: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
    boxShadow: FLOATING_SHADOW,
  },
});
