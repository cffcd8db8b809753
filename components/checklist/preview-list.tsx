import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReorderableRows } from '@/components/tasks/reorderable-rows';
import { TaskTextSheet } from '@/components/tasks/task-text-sheet';
import { Banner } from '@/components/ui/banner';
import { playHaptic } from '@/components/ui/haptics';
import type { Tone } from '@/components/ui/tones';
import { SectionLabel, Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/use-sheet';
import type { PreviewNotice } from '@/lib/checklist/preview-notices';
import { isTaskRow, renameRow, toggleRow, type PreviewRow } from '@/lib/checklist/preview-rows';
import { formatCount } from '@/lib/format/format-count';
import { moveItem } from '@/lib/tasks/move-item';

import { PreviewRowItem } from './preview-row-item';
import type { ChecklistPreviewState } from './use-checklist-preview';

const NOTICE_TONES: Record<PreviewNotice['severity'], Tone> = {
  error: 'error',
  warning: 'warning',
  suggestion: 'primary',
};

interface PreviewListProps extends Pick<ChecklistPreviewState, 'editRows'> {
  rows: PreviewRow[];
  notices: readonly PreviewNotice[];
  /** Scrolls with the rows, so that a small screen has room for them. */
  header: ReactNode;
}

export function PreviewList({ rows, notices, header, editRows }: PreviewListProps): ReactElement {
  const renameSheet = useSheet<PreviewRow>();
  const renamedRow = renameSheet.subject;

  function toggleSelection(row: PreviewRow): void {
    playHaptic('selection');
    editRows((latestRows) => toggleRow(latestRows, row.id));
  }

  function moveRow(row: PreviewRow, toIndex: number): void {
    editRows((latestRows) => moveItem(latestRows, row.id, toIndex));
  }

  return (
    <>
      <ReorderableRows
        items={rows}
        onMove={moveRow}
        renderRow={(row, position) => (
          <PreviewRowItem
            row={row}
            {...position}
            onToggle={toggleSelection}
            onRename={renameSheet.open}
            onMove={moveRow}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {notices.map(({ severity, title, message, fix }) => (
              <Banner
                key={title}
                tone={NOTICE_TONES[severity]}
                icon={severity === 'suggestion' ? 'lightbulb-on-outline' : undefined}
                title={title}
                message={message}
                onPress={fix && (() => editRows(fix))}
              />
            ))}
            <View style={styles.labels}>
              <SectionLabel>{`${formatCount(rows.filter(isTaskRow).length, 'task')} found`}</SectionLabel>
              <Typography variant="secondary" color="onSurfaceVariant">
                Tap to rename
              </Typography>
            </View>
          </View>
        }
      />
      {renamedRow && (
        <TaskTextSheet
          isOpen={renameSheet.isOpen}
          onClose={renameSheet.close}
          title="Rename task"
          multiline
          initialText={renamedRow.text}
          onSubmit={(text) => {
            editRows((latestRows) => renameRow(latestRows, renamedRow.id, text));
            return true;
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
