import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PageThumbnail } from '@/components/documents/page-thumbnail';
import { useCardRowStyle } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { MenuRow } from '@/components/ui/menu-row';
import { SIZE, SPACING } from '@/constants/theme';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { bindUnits } from '@/lib/format/bind-units';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import type { MarkupEntry } from '@/lib/markup-storage/markup-entries';
import { formatRecentTime } from '@/lib/time/format-time';

interface MarkupEntryRowProps {
  entry: MarkupEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function MarkupEntryRow({ entry, isFirst, isLast, onPress }: MarkupEntryRowProps): ReactElement {
  const rowStyle = useCardRowStyle(isFirst, isLast);
  const currentTimestamp = useCurrentTimestamp();
  const { title, annotationCount, changedAt, hasDraft, thumbnailUri } = entry;
  return (
    <MenuRow
      label={title}
      description={bindUnits(
        joinDetails([
          hasDraft && 'Unsaved',
          formatCount(annotationCount, 'mark'),
          formatRecentTime(changedAt, currentTimestamp),
        ]),
      )}
      leading={
        hasDraft ? (
          <IconTile icon="file-restore-outline" tone="warning" size={SIZE.row} />
        ) : (
          <PageThumbnail path={thumbnailUri} icon="floor-plan" />
        )
      }
      trailingIcon="chevron-right"
      onPress={onPress}
      style={[styles.row, rowStyle]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
