import '@expo/metro-runtime';

import { registerApp } from '@/components/app/register-app';

import { createBrowserServices } from './browser/browser-services';
import { emulateFontScaling } from './browser/font-scale';
import { createPreviewBridge } from './browser/preview-bridge';
import { selectPreviewMode } from './browser/preview-mode';
import { startFileServiceWorker } from './browser/private-file-system';
import { readStoredSettings } from './browser/stored-settings';
import { suppressEmulatedClicks, suppressPageTouchMoves } from './browser/touch-behavior';
import { emulatePinchWithWheel } from './browser/wheel-pinch';
import { renderWorkbench } from './browser/workbench/workbench';

async function startPreview(): Promise<void> {
  const mode = selectPreviewMode();
  // The workbench loads this page again in its frame, where the mode is `bare`.
  if (mode === 'framed') return renderWorkbench();

  suppressEmulatedClicks();
  suppressPageTouchMoves();
  emulatePinchWithWheel();
  emulateFontScaling();
  await startFileServiceWorker();
  const services = createBrowserServices(readStoredSettings());
  window.previewBridge = createPreviewBridge(services, () => registerApp(services));
  if (mode === 'bare') registerApp(services);
}

void startPreview();
