import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { createRoot } from 'react-dom/client';

import { CaptureView } from '@/components/markup-storage/capture-view';
import { ServicesContext } from '@/context/services-context';
import type { CapturePage } from '@/lib/markup-storage/flatten-markup';
import type { Services } from '@/lib/services/services';

/** Mounts the editor's own capture view in a React root of its own, so that a markup saves without a screen. */
export function createPageCapture(services: Services): CapturePage {
  return async (request) => {
    // The app loads the annotations' font at launch, and the driver stores the samples before that.
    await loadAsync({ Inter_700Bold });
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    return new Promise<string>((resolve, reject) => {
      root.render(
        <ServicesContext value={services}>
          <CaptureView request={request} resolve={resolve} reject={reject} />
        </ServicesContext>,
      );
    }).finally(() => {
      root.unmount();
      container.remove();
    });
  };
}
