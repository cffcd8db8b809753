import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { DiscardChangesSheet } from '@/components/ui/confirmation-sheet';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { StateMessage } from '@/components/ui/state-message';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { useJobServices } from '@/hooks/use-job-services';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { importTasks } from '@/lib/checklist/import-tasks';
import { listPreviewNotices } from '@/lib/checklist/preview-notices';
import { getPastedTextError, pickChecklistFile } from '@/lib/checklist/read-checklist';
import { getUserMessage } from '@/lib/errors/user-facing-error';
import { formatCount } from '@/lib/format/format-count';

import { PreviewList } from './preview-list';
import { SourceCard } from './source-card';
import { useChecklistPreview } from './use-checklist-preview';

const SOURCE_TABS = [
  { value: 'file', label: 'File' },
  { value: 'paste', label: 'Paste text' },
] as const;

export function ImportChecklistScreen(): ReactElement {
  const router = useRouter();
  const services = useJobServices();
  const jobId = useJobRecord().job.id;
  const { showSnackbar } = useSnackbar();
  const [tab, setTab] = useState<'file' | 'paste'>('file');
  const [fileError, setFileError] = useState<string>();
  const [pastedText, setPastedText] = useState('');
  const [pasteError, setPasteError] = useState<string>();
  // Each tab keeps its own preview, so that switching tabs loses nothing.
  const fileState = useChecklistPreview();
  const pasteState = useChecklistPreview();
  const { preview, showSource, editRows } = tab === 'file' ? fileState : pasteState;
  const guard = useLeaveGuard(pastedText.trim() !== '' || fileState.preview?.isEdited === true);
  const notices = preview ? listPreviewNotices(preview.rows, preview.table) : [];
  useAnnouncement(fileError);
  const selectedRows = preview?.rows.filter((row) => row.isSelected) ?? [];

  const filePick = useAsyncAction(
    () =>
      pickChecklistFile(services).then(
        (source) => source && fileState.showSource(source),
        (error: unknown) => {
          const message = getUserMessage(error, 'That file couldn’t be opened. Try choosing it again.');
          if (fileState.preview) showSnackbar(message);
          else setFileError(message);
        },
      ),
    'That file couldn’t be read as a checklist.',
  );

  function previewPastedText(): void {
    const error = getPastedTextError(pastedText);
    setPasteError(error);
    if (error !== undefined) return;
    Keyboard.dismiss();
    pasteState.showSource({ text: pastedText });
  }

  const taskImport = useAsyncAction(async () => {
    const blockingNotice = notices.find((notice) => notice.severity === 'error');
    if (blockingNotice) return showSnackbar(`${blockingNotice.title}. ${blockingNotice.message}`);
    await importTasks(services, jobId, selectedRows);
    showSnackbar(`${formatCount(selectedRows.length, 'task')} added`);
    guard.allowLeave();
    router.dismissTo({ pathname: '/jobs/[jobId]', params: { jobId, tab: 'tasks' } });
  }, SAVE_FAILURE_MESSAGE);

  function renderMainButton(): ReactElement {
    if (preview) {
      const hasSelection = selectedRows.length > 0;
      return (
        <ActionButton
          label={hasSelection ? `Add ${formatCount(selectedRows.length, 'task')}` : 'Check the rows to add'}
          isDisabled={!hasSelection}
          isBusy={taskImport.isRunning}
          onPress={taskImport.run}
        />
      );
    }
    if (tab === 'paste') return <ActionButton label="Preview tasks" onPress={previewPastedText} />;
    return (
      <ActionButton
        label="Choose file"
        icon="folder-open-outline"
        isBusy={filePick.isRunning}
        onPress={filePick.run}
      />
    );
  }

  return (
    <Screen footer={<ScreenFooter>{renderMainButton()}</ScreenFooter>}>
      <AppBar title="Import checklist" navigationType="close" />
      <View style={styles.tabs}>
        <SegmentedTabs options={SOURCE_TABS} value={tab} onChange={setTab} />
      </View>
      {preview && (
        <PreviewList
          key={tab}
          rows={preview.rows}
          notices={notices}
          editRows={editRows}
          header={
            <SourceCard
              preview={preview}
              onChangeSource={tab === 'file' ? filePick.run : pasteState.clear}
              onChangeColumn={(taskColumn) => showSource(preview.source, taskColumn)}
            />
          }
        />
      )}
      {!preview && tab === 'file' && <FilePrompt errorMessage={fileError} />}
      {!preview && tab === 'paste' && (
        <FormScrollView>
          <TextField
            label="Checklist"
            placeholder="Paste or type your list"
            hint="Each line becomes a task. Bullets and numbers are removed."
            errorMessage={pasteError}
            multiline
            autoFocus
            value={pastedText}
            onChangeText={(text) => {
              setPastedText(text);
              setPasteError(undefined);
            }}
            style={styles.pasteInput}
          />
        </FormScrollView>
      )}
      <DiscardChangesSheet guard={guard} message="These tasks haven’t been added to the job." />
    </Screen>
  );
}

function FilePrompt({ errorMessage }: { errorMessage: string | undefined }): ReactElement {
  if (errorMessage !== undefined) {
    return (
      <StateMessage
        icon="file-alert-outline"
        tone="warning"
        title="Can’t import that file"
        message={errorMessage}
      />
    );
  }
  return (
    <StateMessage
      icon="file-document-check-outline"
      title="Turn a list into tasks"
      message="Choose a text, Markdown or CSV file. You can review every task before it’s added."
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  pasteInput: { minHeight: 180 },
});
