import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { SourceLoader } from '@/components/documents/source-loader';
import { SourceFailureScreen, SourceLoadingScreen } from '@/components/documents/source-screens';
import { ActionButton } from '@/components/ui/action-button';
import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useGoBack } from '@/hooks/use-go-back';
import { useLandscape } from '@/hooks/use-landscape';
import type { OpenedSource } from '@/lib/documents/open-source-file';
import { loadMarkup, type LoadedMarkup, type LoadMarkupResult } from '@/lib/markup-storage/load-markup';
import { removeMarkupDraft } from '@/lib/markup-storage/markup-drafts';
import { findMarkupOrigin, type MarkupOrigin, type MarkupRequest } from '@/lib/markup-storage/markup-target';

const FAILURE_TEXTS = {
  damaged: {
    heading: 'These marks can’t be opened',
    message: 'Their file is missing or damaged. The rest of the job isn’t affected.',
  },
  newer_version: {
    heading: 'Update Demarc to open this',
    message: 'These marks were made with a newer version. They haven’t been changed.',
  },
};

interface MarkupLoaderProps extends MarkupRequest {
  /** Returns a Screen. `markup` keeps its identity while the editor is open. */
  renderEditor: (markup: LoadedMarkup) => ReactNode;
}

/** Opens a markup's page and annotations. An unsaved draft opens in place of the saved version. */
export function MarkupLoader(props: MarkupLoaderProps): ReactElement {
  useLandscape();
  return <OriginLoader key={props.markupId} {...props} />;
}

function OriginLoader({ renderEditor, ...request }: MarkupLoaderProps): ReactElement {
  const record = useJobRecord();
  // Read once, because the editor's own drafts change the record.
  const [origin] = useState(() => findMarkupOrigin(record, request));
  if (origin === undefined) {
    return <SourceFailureScreen heading="Markup not found" message="It’s no longer part of this job." />;
  }
  return (
    <SourceLoader
      file={{ type: origin.source.type, path: origin.source.uri }}
      title={origin.source.name}
      failureAction={<DiscardDraftButton origin={origin} />}
      renderScreen={(source) => <ContentLoader origin={origin} source={source} renderEditor={renderEditor} />}
    />
  );
}

interface ContentLoaderProps extends Pick<MarkupLoaderProps, 'renderEditor'> {
  origin: MarkupOrigin;
  source: OpenedSource;
}

function ContentLoader({ origin, source, renderEditor }: ContentLoaderProps): ReactNode {
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const [result, setResult] = useState<LoadMarkupResult>();

  useEffect(() => {
    void loadMarkup(services, origin, source).then((loaded) => {
      setResult(loaded);
      if (loaded.status === 'ready' && origin.isDraft) showSnackbar('Unsaved marks restored');
    });
  }, [services, origin, source, showSnackbar]);

  if (result === undefined) return <SourceLoadingScreen title={origin.source.name} />;
  if (result.status === 'ready') return renderEditor(result.markup);
  return (
    <SourceFailureScreen title={origin.source.name} {...FAILURE_TEXTS[result.status]}>
      {result.status === 'damaged' && <DiscardDraftButton origin={origin} />}
    </SourceFailureScreen>
  );
}

/** A draft that cannot be opened would otherwise hide its saved version for good. */
function DiscardDraftButton({ origin }: { origin: MarkupOrigin }): ReactElement | null {
  const editJob = useEditJob();
  const goBack = useGoBack();
  if (!origin.isDraft) return null;

  async function discardDraft(): Promise<void> {
    if (await editJob((record) => removeMarkupDraft(record, origin.id))) goBack();
  }

  return <ActionButton label="Discard unsaved marks" variant="danger" onPress={discardDraft} />;
}
