import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RowIconTile } from '@/components/ui/icon-tile';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, useBottomPadding } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import type { Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import {
  describeFile,
  getDeliverableState,
  getSignature,
  type DeliverableState,
} from '@/lib/deliverables/deliverable-labels';
import type { Deliverable } from '@/lib/storage/schemas/deliverable';
import { formatDateTime } from '@/lib/time/format-time';

import { useShareDeliverable } from './use-share-deliverable';

const BADGES: Record<DeliverableState, { label: string; tone: Tone }> = {
  current: { label: 'Current', tone: 'success' },
  outdated: { label: 'Out of date', tone: 'warning' },
  replaced: { label: 'Replaced', tone: 'neutral' },
};

/** Every signed PDF of the job, newest first. */
export function DeliverablesScreen(): ReactElement {
  const router = useRouter();
  const { job, deliverables } = useJobRecord();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <AppBar title="Signed PDFs" />
      {deliverables.length === 0 ? (
        <StateMessage icon="file-sign" title="Nothing signed yet" message="Every signed PDF is kept here.">
          <ActionButton
            label="Sign & export"
            onPress={() => router.replace({ pathname: '/jobs/[jobId]/sign', params: { jobId: job.id } })}
          />
        </StateMessage>
      ) : (
        <FlashList
          data={[...deliverables].reverse()}
          keyExtractor={(deliverable) => deliverable.id}
          renderItem={({ item }) => <DeliverableCard deliverable={item} />}
          ListFooterComponent={
            <Typography variant="secondary" color="onSurfaceVariant" style={styles.footnote}>
              Signed PDFs stay on this phone until the job is deleted.
            </Typography>
          }
          contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom }}
        />
      )}
    </Screen>
  );
}

function DeliverableCard({ deliverable }: { deliverable: Deliverable }): ReactElement {
  const router = useRouter();
  const record = useJobRecord();
  const sharing = useShareDeliverable(deliverable);
  const badge = BADGES[getDeliverableState(record, deliverable)];
  const signature = getSignature(record, deliverable);
  const signedTime = formatDateTime(signature.signedAt);
  const params = { jobId: record.job.id, deliverableId: deliverable.id };
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`PDF signed ${signedTime}, ${badge.label}`}
        onPress={() => router.navigate({ pathname: '/jobs/[jobId]/delivered', params })}
        style={styles.summary}
      >
        <RowIconTile icon="file-pdf-box" tone={badge.tone} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Typography weight="semibold">{signedTime}</Typography>
            <Badge {...badge} />
          </View>
          <Typography variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
            Signed by {signature.signerName}
          </Typography>
          <Typography variant="secondary" color="onSurfaceVariant">
            {describeFile(deliverable)}
          </Typography>
        </View>
      </Touchable>
      <RoundButton
        icon="export-variant"
        color="onPrimaryContainer"
        background="none"
        accessibilityLabel={`Share the PDF signed ${signedTime}`}
        onPress={sharing.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.md, paddingRight: SPACING.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingBottom: 2,
  },
  footnote: { paddingHorizontal: SPACING.lg },
});
