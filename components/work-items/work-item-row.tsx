import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useCardRowStyle } from '@/components/ui/card';
import { RowIconTile } from '@/components/ui/icon-tile';
import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { formatWorkItemDetails, type WorkItemSummary } from '@/lib/work-items/work-item-summaries';

import { getWorkItemIcon } from './work-item-icon';

interface WorkItemRowProps {
  summary: WorkItemSummary;
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
  onActivate: () => void;
  /** Absent for General, which cannot be renamed or deleted. */
  onOpenMenu?: () => void;
}

export function WorkItemRow({
  summary,
  isActive,
  isFirst,
  isLast,
  onActivate,
  onOpenMenu,
}: WorkItemRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const cardStyle = useCardRowStyle(isFirst, isLast);
  const details = formatWorkItemDetails(summary);
  return (
    <View style={[styles.row, cardStyle]}>
      <Touchable
        role="radio"
        aria-label={`${summary.label}, ${details}`}
        aria-checked={isActive}
        accessibilityHint="Files new photos and notes here"
        onPress={onActivate}
        onLongPress={onOpenMenu}
        style={[styles.choice, !onOpenMenu && styles.fullWidthChoice]}
      >
        <RowIconTile icon={getWorkItemIcon(summary.workItem?.id)} tone={isActive ? 'primary' : 'neutral'} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Typography weight="semibold" numberOfLines={isLargeText ? 4 : 2} style={styles.title}>
              {summary.label}
            </Typography>
            {isActive && <Badge label="Active" tone="primary" />}
          </View>
          <Typography variant="secondary" color="onSurfaceVariant">
            {details}
          </Typography>
        </View>
      </Touchable>
      {onOpenMenu && (
        <RoundButton
          icon="dots-horizontal"
          accessibilityLabel={`Options for ${summary.label}`}
          color="onSurfaceVariant"
          background="none"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  fullWidthChoice: { paddingRight: 10 },
  texts: { flex: 1 },
  titleRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
