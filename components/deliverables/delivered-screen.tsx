import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/app/not-found-screen';
import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Card } from '@/components/ui/card';
import { RowIconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StateMessage } from '@/components/ui/state-message';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useRatingPrompt } from '@/hooks/use-rating-prompt';
import {
  describeFile,
  describeSigning,
  getDeliverableState,
  type DeliverableState,
} from '@/lib/deliverables/deliverable-labels';
import type { Deliverable } from '@/lib/storage/schemas/deliverable';

import { ReportCover } from './report-cover';
import { useCoverImage } from './use-cover-image';
import { useShareDeliverable } from './use-share-deliverable';

/** The share sheet opens after the screen has slid in and the phone has turned upright. */
const SHARE_DELAY_MS = 600;

const TITLES: Record<DeliverableState, string> = {
  current: 'Job delivered',
  outdated: 'Deliverable out of date',
  replaced: 'Earlier signed PDF',
};

interface DeliveredScreenProps {
  deliverableId: string | undefined;
  /** True straight after an export. */
  opensShareSheet: boolean;
}

export function DeliveredScreen({ deliverableId, opensShareSheet }: DeliveredScreenProps): ReactElement {
  const deliverable = useJobRecord().deliverables.find(({ id }) => id === deliverableId);
  if (!deliverable)
    return <NotFoundScreen title="PDF not found" message="This job has no such signed PDF." />;
  return (
    <DeliverableDetails key={deliverable.id} deliverable={deliverable} opensShareSheet={opensShareSheet} />
  );
}

function DeliverableDetails({
  deliverable,
  opensShareSheet,
}: {
  deliverable: Deliverable;
  opensShareSheet: boolean;
}): ReactElement {
  const router = useRouter();
  const record = useJobRecord();
  const currentTimestamp = useCurrentTimestamp();
  const cover = useCoverImage(deliverable.pdfUri);
  const sharing = useShareDeliverable(deliverable);
  const requestRating = useRatingPrompt();
  const isShortWindow = useIsShortWindow();
  const state = getDeliverableState(record, deliverable);
  const jobId = record.job.id;

  const shareNewPdf = useEffectEvent(async () => {
    if (await sharing.run()) await requestRating();
  });

  useEffect(() => {
    if (!opensShareSheet) return;
    const timeout = setTimeout(() => void shareNewPdf(), SHARE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [opensShareSheet]);

  const openSignScreen = (): void => router.replace({ pathname: '/jobs/[jobId]/sign', params: { jobId } });

  if (cover.status === 'damaged') {
    return (
      <Screen>
        <AppBar navigationType="close" />
        <StateMessage
          icon="file-alert-outline"
          tone="error"
          title="This PDF can’t be opened"
          message="Its file is missing or damaged. Ask the customer to sign a new one."
        >
          <ActionButton label="Sign & export" onPress={openSignScreen} />
        </StateMessage>
      </Screen>
    );
  }

  const openViewer = (): void =>
    router.navigate({ pathname: '/jobs/[jobId]/viewer', params: { jobId, deliverableId: deliverable.id } });

  return (
    <Screen
      footer={
        <ScreenFooter>
          <View style={isShortWindow ? styles.buttonRow : styles.buttonColumn}>
            <ActionButton
              label="Share PDF"
              icon="export-variant"
              isBusy={sharing.isRunning}
              onPress={sharing.run}
              maxFontScale={MAX_FONT_SCALE.bar}
              style={styles.button}
            />
            <ActionButton
              label="View PDF"
              variant="secondary"
              onPress={openViewer}
              maxFontScale={MAX_FONT_SCALE.bar}
              style={styles.button}
            />
          </View>
        </ScreenFooter>
      }
    >
      <AppBar navigationType="close">
        {state === 'outdated' && (
          <ActionButton label="Sign again" variant="tonal" size="compact" onPress={openSignScreen} />
        )}
      </AppBar>
      <ScrollView contentContainerStyle={styles.content}>
        <ReportCover cover={cover} state={state} />
        <View style={styles.texts}>
          <Typography role="heading" variant="heading" isCentered>
            {TITLES[state]}
          </Typography>
          <Typography color="onSurfaceVariant" isCentered>
            {describeSigning(record, deliverable, currentTimestamp)}
          </Typography>
          {state === 'outdated' && (
            <Typography variant="secondary" weight="medium" color="warning" isCentered>
              Later changes aren’t in this PDF.
            </Typography>
          )}
        </View>
        <Card style={styles.fileCard}>
          <RowIconTile icon="file-pdf-box" />
          <View style={styles.fileTexts}>
            <Typography weight="semibold" numberOfLines={2}>
              {deliverable.fileName}
            </Typography>
            <Typography variant="secondary" color="onSurfaceVariant">
              {describeFile(deliverable)}
            </Typography>
          </View>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  buttonColumn: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  texts: { gap: SPACING.xs },
  fileCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  fileTexts: { flex: 1 },
});
