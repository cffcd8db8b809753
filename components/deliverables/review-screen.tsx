import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadOnlyTimeline } from '@/components/timeline/read-only-timeline';
import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useLandscape } from '@/hooks/use-landscape';
import { formatJobSubtitle } from '@/lib/jobs/job-details';

import { ReviewTaskList } from './review-task-list';

const SECTIONS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'tasks', label: 'Tasks' },
] as const;

/** Everything that the PDF will hold. The customer holds the phone, so nothing here edits the job. */
export function ReviewScreen(): ReactElement {
  const { tasks } = useJobRecord();
  const goBack = useGoBack();
  const isShortWindow = useIsShortWindow();
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('timeline');
  useLandscape();
  return (
    <Screen
      footer={
        <ScreenFooter>
          {!isShortWindow && <ActionButton label="Back to signing" icon="draw-pen" onPress={goBack} />}
        </ScreenFooter>
      }
    >
      <AppBar title="What’s included" />
      {tasks.length > 0 && (
        <View style={styles.tabs}>
          <SegmentedTabs options={SECTIONS} value={section} onChange={setSection} />
        </View>
      )}
      {section === 'timeline' ? <ReadOnlyTimeline header={<JobDetailsCard />} /> : <ReviewTaskList />}
    </Screen>
  );
}

function JobDetailsCard(): ReactElement {
  const { job } = useJobRecord();
  const details = [formatJobSubtitle(job), job.siteAddress].filter(Boolean).join('\n');
  return (
    <Card>
      <Typography variant="cardTitle">{job.title}</Typography>
      {details !== '' && (
        <Typography variant="secondary" color="onSurfaceVariant">
          {details}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
