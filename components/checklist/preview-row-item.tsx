import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DragHandle, getRowActionProps, type RowPosition } from '@/components/tasks/reorderable-rows';
import { useCardRowStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { MAX_TASK_TEXT_LENGTH } from '@/constants/limits';
import { SIZE, SPACING, type ColorName } from '@/constants/theme';
import type { RowKind } from '@/lib/checklist/checklist';
import {
  hasUnreadableCharacters,
  isTooLong,
  shortenText,
  type PreviewRow,
} from '@/lib/checklist/preview-rows';
import { formatInteger } from '@/lib/format/format-count';

const KIND_LABELS: Partial<Record<RowKind, string>> = {
  heading: 'Heading',
  rule: 'Divider',
  code: 'Code block',
  header: 'Header row',
  title: 'Title row',
  total: 'Total row',
  no_task: 'Nothing in the task column',
};

/** One line of a file can hold 2 MB, which would take seconds to lay out. */
const MAX_DISPLAYED_LENGTH = MAX_TASK_TEXT_LENGTH + 40;

interface PreviewRowItemProps extends RowPosition {
  row: PreviewRow;
  onToggle: (row: PreviewRow) => void;
  onRename: (row: PreviewRow) => void;
  onMove: (row: PreviewRow, toIndex: number) => void;
}

/** Memoised, because the list calls `renderItem` for every mounted row when one row changes. */
export const PreviewRowItem = memo(function PreviewRowItem({
  row,
  index,
  isLast,
  onToggle,
  onRename,
  onMove,
}: PreviewRowItemProps): ReactElement {
  const cardStyle = useCardRowStyle(index === 0, isLast);
  const text = shortenText(row.text, MAX_DISPLAYED_LENGTH);
  const remark = getRemark(row);
  return (
    <View style={[styles.row, cardStyle]}>
      <Touchable
        role="checkbox"
        aria-checked={row.isSelected}
        aria-label={text}
        onPress={() => onToggle(row)}
        style={styles.checkbox}
      >
        <Icon
          name={row.isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={row.isSelected ? 'onPrimaryContainer' : 'outline'}
          size={24}
        />
      </Touchable>
      <Touchable
        aria-label={`Rename ${text}`}
        accessibilityHint={remark?.text}
        {...getRowActionProps({ index, isLast }, (toIndex) => onMove(row, toIndex))}
        onPress={() => onRename(row)}
        style={styles.texts}
      >
        <Typography color={row.isSelected ? 'onSurface' : 'onSurfaceVariant'}>{text}</Typography>
        {remark && (
          <Typography variant="caption" weight="medium" color={remark.color}>
            {remark.text}
          </Typography>
        )}
      </Touchable>
      <DragHandle />
    </View>
  );
});

function getRemark(row: PreviewRow): { text: string; color: ColorName } | undefined {
  if (row.isSelected && isTooLong(row)) {
    return {
      text: `${formatInteger(row.text.length)} of ${MAX_TASK_TEXT_LENGTH} characters`,
      color: 'error',
    };
  }
  if (hasUnreadableCharacters(row)) return { text: 'Has characters that couldn’t be read', color: 'warning' };
  const kindLabel = KIND_LABELS[row.kind];
  return kindLabel && !row.isSelected ? { text: kindLabel, color: 'onSurfaceVariant' } : undefined;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: 50, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, minHeight: SIZE.row, justifyContent: 'center', paddingVertical: SPACING.sm },
});
