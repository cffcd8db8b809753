import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Card } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';
import { INK_COLORS, LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import { useJobsState } from '@/hooks/use-jobs-state';
import { useProfile } from '@/hooks/use-profile';
import { formatBytes } from '@/lib/format/format-bytes';
import {
  DATA_KINDS,
  getTotalBytes,
  measureDataUsage,
  type DataKind,
  type DataUsage,
} from '@/lib/settings/data-usage';

const KIND_STYLES: Record<DataKind, { label: string; color: string }> = {
  photos: { label: 'Photos', color: LIGHT_COLORS.primary },
  reports: { label: 'PDFs', color: INK_COLORS.blue },
  documents: { label: 'Documents', color: INK_COLORS.green },
  audio: { label: 'Audio', color: INK_COLORS.purple },
  other: { label: 'Other', color: LIGHT_COLORS.outline },
};

export function DataUsageCard(): ReactElement {
  const services = useServices();
  const colors = useColors();
  const summaries = useJobsState((state) => state.summaries);
  const unreadableJobs = useJobsState((state) => state.unreadableJobs);
  const { logoUri } = useProfile();
  const [usage, setUsage] = useState<DataUsage>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const controller = new AbortController();
    const jobs = [...Object.values(summaries), ...Object.keys(unreadableJobs).map((id) => ({ id }))];
    measureDataUsage(services, jobs, controller.signal).then(
      (measuredUsage) => measuredUsage && setUsage(measuredUsage),
      () => setHasFailed(true),
    );
    return () => controller.abort();
  }, [services, summaries, unreadableJobs, logoUri, hasFailed]);

  const segments = DATA_KINDS.map((kind) => ({ ...KIND_STYLES[kind], bytes: usage?.[kind] ?? 0 })).filter(
    ({ bytes }) => bytes > 0,
  );
  const totalBytes = usage ? getTotalBytes(usage) : 0;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography weight="medium">App data</Typography>
        {usage && !hasFailed ? (
          <Typography weight="bold" isTabular>
            {formatBytes(totalBytes)}
          </Typography>
        ) : (
          <Typography color="onSurfaceVariant">{hasFailed ? 'Couldn’t measure' : 'Measuring…'}</Typography>
        )}
      </View>
      <View aria-hidden style={[styles.bar, totalBytes === 0 && { backgroundColor: colors.surfaceVariant }]}>
        {segments.map(({ label, color, bytes }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: (100 * bytes) / totalBytes, backgroundColor: color }]}
          />
        ))}
      </View>
      {segments.length > 0 && (
        <View style={styles.legend}>
          {segments.map(({ label, color, bytes }) => (
            <View key={label} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Typography variant="caption" color="onSurfaceVariant">
                {label} {formatBytes(bytes)}
              </Typography>
            </View>
          ))}
        </View>
      )}
      {hasFailed && (
        <ActionButton
          label="Measure again"
          variant="secondary"
          size="compact"
          onPress={() => setHasFailed(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: 4 },
  segment: { width: 6, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  legendEntry: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.round },
});
