import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { useJobRecord } from '@/context/job-context';
import { useOpenMarkup, type MarkupTarget } from '@/hooks/use-open-markup';
import { useSheet } from '@/hooks/use-sheet';
import { getDocumentFile } from '@/lib/documents/document-labels';
import { listMarkupEntries, type MarkupEntry } from '@/lib/markup-storage/markup-entries';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';

import { MarkupEntryRow } from './markup-entry-row';

interface MarkupStarter {
  /** Opens the editor. On a page that has markups, it first asks whether to continue one. */
  markUpPage: (documentId: string, pageIndex: number) => void;
  /** Like `markUpPage`, for a photo. */
  markUpPhoto: (photo: PhotoCapture) => void;
  /** Goes through the page grid when the document may have several pages. */
  markUpDocument: (jobDocument: JobDocument) => void;
  listMarkedPageIndexes: (documentId: string) => number[];
  /** Render inside the Screen. */
  sheet: ReactElement;
}

export function useStartMarkup(): MarkupStarter {
  const router = useRouter();
  const record = useJobRecord();
  const openMarkup = useOpenMarkup();
  const choiceSheet = useSheet<{ newTarget: MarkupTarget; entries: MarkupEntry[] }>();
  const choice = choiceSheet.subject;

  const listEntries = (documentId: string): MarkupEntry[] =>
    listMarkupEntries(record).filter((entry) => entry.sourceDocumentId === documentId);

  function startMarkup(newTarget: MarkupTarget, entries: MarkupEntry[]): void {
    if (entries.length === 0) openMarkup(newTarget);
    else choiceSheet.open({ newTarget, entries });
  }

  function markUpPage(documentId: string, pageIndex: number): void {
    const entries = listEntries(documentId).filter((entry) => entry.pageIndex === pageIndex);
    startMarkup({ documentId, pageIndex }, entries);
  }

  function markUpPhoto(photo: PhotoCapture): void {
    const entries = listMarkupEntries(record).filter((entry) => entry.sourceUri === photo.localUri);
    startMarkup({ photoId: photo.id }, entries);
  }

  function markUpDocument(jobDocument: JobDocument): void {
    const { id: documentId, jobId, pageCount } = jobDocument;
    if (getDocumentFile(jobDocument).type === 'image' || pageCount === 1) markUpPage(documentId, 0);
    else router.navigate({ pathname: '/jobs/[jobId]/markup/pages', params: { jobId, documentId } });
  }

  function chooseTarget(target: MarkupTarget): void {
    choiceSheet.close();
    openMarkup(target);
  }

  return {
    markUpPage,
    markUpPhoto,
    markUpDocument,
    listMarkedPageIndexes: (documentId) => listEntries(documentId).map((entry) => entry.pageIndex),
    sheet: (
      <BottomSheet isOpen={choiceSheet.isOpen} onClose={choiceSheet.close} title="Already marked up">
        <View>
          {choice?.entries.map((entry, index) => (
            <MarkupEntryRow
              key={entry.id}
              entry={entry}
              isFirst={index === 0}
              isLast={index === choice.entries.length - 1}
              onPress={() => chooseTarget({ markupId: entry.id })}
            />
          ))}
        </View>
        {/* A draft that was never saved, and so has no `thumbnailUri`, is resumed instead of a new markup. */}
        {choice?.entries.every(({ thumbnailUri }) => thumbnailUri !== undefined) && (
          <ActionButton
            label="Start a new markup"
            icon="plus"
            variant="tonal"
            onPress={() => chooseTarget(choice.newTarget)}
          />
        )}
      </BottomSheet>
    ),
  };
}
