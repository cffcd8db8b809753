import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { SPACING } from '@/constants/theme';

import { DeliverableBanner } from './deliverable-banner';
import { JobHeader } from './job-header';
import { JOB_TABS, type JobTab } from './job-tabs';

export function JobScreen({ tab }: { tab: JobTab }): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <JobHeader />
      <View style={styles.tabs}>
        <SegmentedTabs
          options={JOB_TABS}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
        <DeliverableBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
