import type { ReactElement } from 'react';

import { useShareDeliverable } from '@/components/deliverables/use-share-deliverable';
import { useStartMarkup } from '@/components/markup-sources/use-start-markup';
import { ActionButton } from '@/components/ui/action-button';
import { useJobRecord } from '@/context/job-context';
import { useLandscape } from '@/hooks/use-landscape';
import { DOCUMENT_KIND_LABELS, getDocumentFile, getDocumentTitle } from '@/lib/documents/document-labels';
import type { Deliverable } from '@/lib/storage/schemas/deliverable';
import type { JobDocument } from '@/lib/storage/schemas/document';
import { formatDateTime } from '@/lib/time/format-time';

import { PageViewer } from './page-viewer';
import { SourceLoader } from './source-loader';
import { RemovedDocumentScreen } from './source-screens';

const REPORT_TITLE = 'Signed PDF';

interface ViewerScreenProps {
  documentId?: string;
  deliverableId?: string;
}

export function ViewerScreen({ documentId, deliverableId }: ViewerScreenProps): ReactElement {
  useLandscape();
  const { documents, deliverables } = useJobRecord();
  const jobDocument = documents.find(({ id }) => id === documentId);
  if (jobDocument) return <DocumentViewer jobDocument={jobDocument} />;
  const deliverable = deliverables.find(({ id }) => id === deliverableId);
  return deliverable ? <DeliverableViewer deliverable={deliverable} /> : <RemovedDocumentScreen />;
}

function DocumentViewer({ jobDocument }: { jobDocument: JobDocument }): ReactElement {
  const { markUpPage, listMarkedPageIndexes, sheet } = useStartMarkup();
  const title = getDocumentTitle(jobDocument);
  return (
    <SourceLoader
      file={getDocumentFile(jobDocument)}
      title={title}
      renderScreen={(source) => (
        <PageViewer
          title={title}
          subtitle={DOCUMENT_KIND_LABELS[jobDocument.kind]}
          source={source}
          markedPageIndexes={listMarkedPageIndexes(jobDocument.id)}
          sheets={sheet}
          renderAction={(pageIndex) => (
            <ActionButton
              label="Mark up this page"
              size="compact"
              onPress={() => markUpPage(jobDocument.id, pageIndex)}
            />
          )}
        />
      )}
    />
  );
}

function DeliverableViewer({ deliverable }: { deliverable: Deliverable }): ReactElement {
  const sharing = useShareDeliverable(deliverable);
  return (
    <SourceLoader
      file={{ type: 'pdf', path: deliverable.pdfUri }}
      title={REPORT_TITLE}
      renderScreen={(source) => (
        <PageViewer
          title={REPORT_TITLE}
          subtitle={formatDateTime(deliverable.createdAt)}
          source={source}
          renderAction={() => (
            <ActionButton label="Share PDF" icon="export-variant" size="compact" onPress={sharing.run} />
          )}
        />
      )}
    />
  );
}
