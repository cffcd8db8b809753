import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/context/services-context';
import {
  openSourceFile,
  type OpenedSource,
  type OpenSourceResult,
  type SourceFile,
} from '@/lib/documents/open-source-file';

import { PasswordPrompt } from './password-prompt';
import { SourceFailureScreen, SourceLoadingScreen } from './source-screens';

const FAILURE_TEXTS = {
  missing: {
    heading: 'This file is missing',
    message: 'It’s no longer on this phone. The rest of the job isn’t affected.',
  },
  damaged: {
    heading: 'This file can’t be opened',
    message: 'It looks damaged. The rest of the job isn’t affected.',
  },
};

interface SourceLoaderProps {
  file: SourceFile;
  title: string;
  /** Returns a Screen. `source` keeps its identity. */
  renderScreen: (source: OpenedSource) => ReactNode;
  /** The next step when the file is missing or damaged. */
  failureAction?: ReactNode;
}

/** Opens a stored PDF or image, with a screen each for loading, the password and a failure. */
export function SourceLoader(props: SourceLoaderProps): ReactElement {
  return <FileLoader key={props.file.path} {...props} />;
}

function FileLoader({
  file: { type, path },
  title,
  renderScreen,
  failureAction,
}: SourceLoaderProps): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<OpenSourceResult>();

  useEffect(() => {
    void openSourceFile(services, { type, path }).then(setResult);
  }, [services, type, path]);

  async function unlockFile(password: string): Promise<boolean> {
    const nextResult = await openSourceFile(services, { type, path }, password);
    setResult(nextResult);
    return nextResult.status !== 'locked';
  }

  if (result === undefined) return <SourceLoadingScreen title={title} />;
  if (result.status === 'ready') return renderScreen(result.source);
  if (result.status === 'locked') return <PasswordPrompt title={title} onSubmit={unlockFile} />;
  return (
    <SourceFailureScreen title={title} {...FAILURE_TEXTS[result.status]}>
      {failureAction}
    </SourceFailureScreen>
  );
}
