import '@expo/metro-runtime';

import { registerApp } from '@/components/app/register-app';

import { createBrowserServices } from './browser/browser-services';
import { createPreviewBridge } from './browser/preview-bridge';
import { PREVIEW_MODE_KEY } from './browser/preview-mode';
import { startFileServiceWorker } from './browser/private-file-system';
import { readStoredSettings } from './browser/stored-settings';

async function startApp(): Promise<void> {
  await startFileServiceWorker();
  const services = createBrowserServices(readStoredSettings());
  window.previewBridge = createPreviewBridge(services, () => registerApp(services));
  if (sessionStorage.getItem(PREVIEW_MODE_KEY) !== 'paused') registerApp(services);
}

void startApp();
