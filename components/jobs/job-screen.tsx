import { useRouter } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentsTab } from '@/components/documents/documents-tab';
import { MarkupDraftBanner } from '@/components/markup-sources/markup-draft-banner';
import { TasksTab } from '@/components/tasks/tasks-tab';
import { TimelineTab } from '@/components/timeline/timeline-tab';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { WorkItemsTab } from '@/components/work-items/work-items-tab';
import { SPACING } from '@/constants/theme';

import { CaptureBar } from './capture-bar';
import { DeliverableBanner } from './deliverable-banner';
import { JobHeader } from './job-header';
import { JOB_TABS, type JobTab } from './job-tabs';
import { useIsCompactJobScreen } from './use-is-compact-job-screen';

const TAB_CONTENTS: Record<JobTab, ComponentType> = {
  timeline: TimelineTab,
  tasks: TasksTab,
  'work-items': WorkItemsTab,
  documents: DocumentsTab,
};

export function JobScreen({ tab }: { tab: JobTab }): ReactElement {
  const router = useRouter();
  const isCompact = useIsCompactJobScreen();
  const TabContent = TAB_CONTENTS[tab];
  return (
    <Screen footer={<CaptureBar />}>
      <JobHeader />
      <View style={[styles.tabs, isCompact && styles.compactTabs]}>
        <SegmentedTabs
          options={JOB_TABS}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
        <DeliverableBanner />
        <MarkupDraftBanner />
      </View>
      <TabContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  compactTabs: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
