import { useState, type ReactElement } from 'react';

import type { PreviewBridge } from '@/dev/browser/preview-bridge';
import { readStoredSettings } from '@/dev/browser/stored-settings';
import { createFakeSettings, FAKE_SETTING_OPTIONS, type FakeSettings } from '@/dev/fake-settings';

const SETTING_LABELS: Record<keyof FakeSettings, string> = {
  network: 'Network',
  billing: 'App store',
  transcriber: 'Transcription',
  recorder: 'Recording',
  camera: 'Camera access',
  microphone: 'Microphone access',
  speech: 'Speech access',
  photoLibrary: 'Photo library access',
  cameraReturn: 'Return from camera',
  freeSpace: 'Free space',
  storageWrites: 'Storage writes',
  printer: 'PDF printing',
};

const SETTING_NAMES = Object.keys(SETTING_LABELS).filter(
  (name): name is keyof FakeSettings => name in SETTING_LABELS,
);
const DEFAULT_SETTINGS = createFakeSettings();

/** Each launch replaces the bridge. React Compiler would read a plain property once, while rendering. */
function getBridge(appWindow: Window): PreviewBridge {
  return appWindow.previewBridge;
}

function relaunchApp(appWindow: Window): void {
  appWindow.location.replace('/');
}

/** The controls that act on the app in `appWindow`: its data, and the failure mode of each fake. */
export function AppControls({ appWindow }: { appWindow: Window }): ReactElement {
  const [settings, setSettings] = useState(readStoredSettings);
  const [isBusy, setIsBusy] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  function updateSettings(changes: Partial<FakeSettings>): void {
    getBridge(appWindow).updateSettings(changes);
    setSettings(readStoredSettings());
  }

  function changeData(change: () => Promise<void>): void {
    setIsBusy(true);
    setFailureMessage(undefined);
    updateSettings(DEFAULT_SETTINGS);
    change()
      .then(() => relaunchApp(appWindow))
      .catch((error: unknown) => setFailureMessage(String(error)))
      .finally(() => setIsBusy(false));
  }

  function leaveAndReturn(): void {
    const { appLifecycle } = getBridge(appWindow).services;
    appLifecycle.emitState('background');
    appLifecycle.emitState('foreground');
  }

  return (
    <>
      <fieldset className="actions" disabled={isBusy}>
        <button
          className="primary"
          onClick={() => changeData(() => getBridge(appWindow).writeSeedData({ hasSampleJobs: true }))}
        >
          {isBusy ? 'Working…' : 'Load sample jobs'}
        </button>
        <button onClick={() => changeData(() => getBridge(appWindow).eraseStoredData())}>Reset</button>
        <button onClick={leaveAndReturn}>Leave and return</button>
        <button onClick={() => relaunchApp(appWindow)}>Restart app</button>
      </fieldset>
      {failureMessage && <p role="alert">{failureMessage}</p>}
      <h2>Failure modes</h2>
      <div className="settings">
        {SETTING_NAMES.map((name) => (
          <label key={name} data-changed={settings[name] !== DEFAULT_SETTINGS[name]}>
            {SETTING_LABELS[name]}
            <select
              value={settings[name]}
              onChange={(event) => updateSettings({ [name]: event.target.value })}
            >
              {FAKE_SETTING_OPTIONS[name].map((option) => (
                <option key={option} value={option}>
                  {option.replace('_', ' ')}
                </option>
              ))}
            </select>
          </label>
        ))}
      </div>
    </>
  );
}
