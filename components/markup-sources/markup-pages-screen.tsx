import type { ReactElement } from 'react';

import { PageGrid } from '@/components/documents/page-grid';
import { SourceLoader } from '@/components/documents/source-loader';
import { RemovedDocumentScreen } from '@/components/documents/source-screens';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { useJobRecord } from '@/context/job-context';
import { getDocumentFile, getDocumentTitle } from '@/lib/documents/document-labels';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';

import { useStartMarkup } from './use-start-markup';

export function MarkupPagesScreen({ documentId }: { documentId: string }): ReactElement {
  const jobDocument = useJobRecord().documents.find(({ id }) => id === documentId);
  const { markUpPage, listMarkedPageIndexes, sheet } = useStartMarkup();
  if (jobDocument === undefined) return <RemovedDocumentScreen />;

  const title = getDocumentTitle(jobDocument);
  return (
    <SourceLoader
      file={getDocumentFile(jobDocument)}
      title={title}
      renderScreen={(source) => (
        <Screen isFullWidth>
          <AppBar
            title="Choose a page"
            subtitle={joinDetails([formatCount(source.pageCount, 'page'), title])}
          />
          <PageGrid
            source={source}
            markedPageIndexes={listMarkedPageIndexes(documentId)}
            onSelect={(pageIndex) => markUpPage(documentId, pageIndex)}
          />
          {sheet}
        </Screen>
      )}
    />
  );
}
