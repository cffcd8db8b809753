import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { DEVICES, type DeviceName } from '@/dev/devices';

import { AppControls } from './app-controls';
import { DeviceFrame, type Appearance } from './device-frame';
import { OptionGroup } from './option-group';
import './workbench.css';

const DEVICE_LABELS: Record<DeviceName, string> = {
  small: 'Small',
  phone: 'Phone',
  landscape: 'Rotated',
  tablet: 'Tablet',
};
const APPEARANCE_LABELS: Record<Appearance, string> = {
  'light dark': 'System',
  light: 'Light',
  dark: 'Dark',
};

/** The app in a device frame, beside its control panel. */
function Workbench(): ReactElement {
  const [deviceName, setDeviceName] = useState<DeviceName>('phone');
  const [appearance, setAppearance] = useState<Appearance>('light dark');
  const [appWindow, setAppWindow] = useState<Window | null>(null);
  useFonts({ Inter_400Regular, Inter_600SemiBold });

  return (
    <main className="workbench" style={{ colorScheme: appearance }}>
      <DeviceFrame device={DEVICES[deviceName]} onLoad={setAppWindow} />
      <aside className="control-panel" aria-label="Control panel">
        <header>
          <h1>Demarc preview</h1>
          <p>Scroll over a drawing to pinch. The camera opens a file chooser.</p>
        </header>
        <OptionGroup label="Device" options={DEVICE_LABELS} value={deviceName} onChange={setDeviceName} />
        <OptionGroup
          label="Appearance"
          options={APPEARANCE_LABELS}
          value={appearance}
          onChange={setAppearance}
        />
        {appWindow && <AppControls appWindow={appWindow} />}
      </aside>
    </main>
  );
}

export function renderWorkbench(): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('the page has no element with id root');
  createRoot(rootElement).render(<Workbench />);
}
