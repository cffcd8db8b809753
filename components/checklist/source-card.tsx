import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Card } from '@/components/ui/card';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { RowIconTile } from '@/components/ui/icon-tile';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/use-sheet';
import type { TableDetails, TaskColumn } from '@/lib/checklist/checklist';
import { shortenText } from '@/lib/checklist/preview-rows';

import type { ChecklistPreview } from './use-checklist-preview';

const MAX_SAMPLE_LENGTH = 60;

interface SourceCardProps {
  preview: ChecklistPreview;
  onChangeSource: () => void;
  onChangeColumn: (taskColumn: TaskColumn) => void;
}

/** Where the rows come from. "Change" offers another source and, for a table, another task column. */
export function SourceCard({ preview, onChangeSource, onChangeColumn }: SourceCardProps): ReactElement {
  const { source, table } = preview;
  const columnSheet = useSheet();
  const discardSheet = useSheet<() => void>();
  const hasColumns = table !== undefined && table.columns.length > 1;
  const isFile = source.fileName !== undefined;
  const fileIcon = table ? 'file-delimited-outline' : 'file-document-outline';

  /** Either change replaces the rows, and with them the user's edits. */
  function requestChange(applyChange: () => void): void {
    if (preview.isEdited) discardSheet.open(applyChange);
    else applyChange();
  }

  return (
    <Card style={styles.card}>
      <RowIconTile icon={isFile ? fileIcon : 'clipboard-text-outline'} />
      <View style={styles.texts}>
        <Typography
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {source.fileName ?? 'Pasted text'}
        </Typography>
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {hasColumns ? describeTaskColumn(table) : 'One task on each line'}
        </Typography>
      </View>
      <ActionButton
        label="Change"
        variant="text"
        size="compact"
        onPress={hasColumns ? columnSheet.open : () => requestChange(onChangeSource)}
      />
      {hasColumns && (
        <MenuSheet
          isOpen={columnSheet.isOpen}
          onClose={columnSheet.close}
          title="Take the tasks from"
          items={[
            {
              label: isFile ? 'Another file' : 'Other text',
              icon: isFile ? 'folder-open-outline' : 'pencil-outline',
              variant: 'primary',
              onPress: () => requestChange(onChangeSource),
            },
            ...listColumnOptions(table).map(({ taskColumn, ...labels }) => ({
              ...labels,
              isSelected: taskColumn === table.taskColumn,
              onPress: () =>
                taskColumn !== table.taskColumn && requestChange(() => onChangeColumn(taskColumn)),
            })),
          ]}
        />
      )}
      <ConfirmationSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title="Start the preview again?"
        message="Your selection, renames and order will be lost."
        confirmLabel="Start again"
        cancelLabel="Keep editing"
        onConfirm={() => discardSheet.subject?.()}
      />
    </Card>
  );
}

function describeTaskColumn({ columns, taskColumn }: TableDetails): string {
  if (taskColumn === 'all') return 'Using all columns';
  const name = columns[taskColumn]?.name;
  return name === undefined ? `Using column ${taskColumn + 1}` : `Using the “${name}” column`;
}

function listColumnOptions({
  columns,
}: TableDetails): { taskColumn: TaskColumn; label: string; description: string }[] {
  return [
    ...columns.map(({ name, sample }, index) => ({
      taskColumn: index,
      label: name ?? `Column ${index + 1}`,
      description: shortenText(sample, MAX_SAMPLE_LENGTH) || 'Empty',
    })),
    { taskColumn: 'all', label: 'All columns', description: 'Joins the cells of each row' },
  ];
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
