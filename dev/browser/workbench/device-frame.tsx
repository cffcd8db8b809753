import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createElement } from '@/dev/browser/create-element';
import type { Device } from '@/dev/devices';

/** A value of the CSS `color-scheme`, which an iframe takes as its `prefers-color-scheme`. */
export type Appearance = 'light dark' | 'light' | 'dark';

/** The window's space that the frame cannot use: the control panel, the bezel and margins. */
const RESERVED_SIZE = { width: 480, height: 72 };

interface DeviceFrameProps {
  device: Device;
  onLoad: (appWindow: Window | null) => void;
}

/** A page cannot set `env(safe-area-inset-*)` for an iframe, so this overrides the padding that reads it. */
function createInsetsCss({ top, right, bottom, left }: Device['insets']): string {
  return `[style*='safe-area-inset-top'] { padding: ${top}px ${right}px ${bottom}px ${left}px !important; }`;
}

/** Shows the app's route in the address bar, so that a reload returns to it. */
function mirrorLocation(appWindow: Window): void {
  const copyLocation = (): void => history.replaceState(null, '', appWindow.location.href);
  copyLocation();
  if ('navigation' in appWindow) appWindow.navigation.addEventListener('currententrychange', copyLocation);
}

/** The app runs in an iframe, so that its window has the device's size. */
export function DeviceFrame({ device: { size, insets }, onLoad }: DeviceFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [initialUrl] = useState(location.href);
  const [appDocument, setAppDocument] = useState<Document | null>(null);

  useEffect(() => {
    const style = createElement('style', {}, [createInsetsCss(insets)]);
    appDocument?.head.append(style);
    return () => style.remove();
  }, [appDocument, insets]);

  function handleLoad({ contentDocument, contentWindow }: HTMLIFrameElement): void {
    setAppDocument(contentDocument);
    if (contentWindow) mirrorLocation(contentWindow);
    onLoad(contentWindow);
  }

  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SIZE.width) / size.width,
    (windowSize.height - RESERVED_SIZE.height) / size.height,
  );
  const borderRadius = Math.max(12, insets.top, insets.left) * scale;
  return (
    <div
      className="device-frame"
      style={{ width: size.width * scale, height: size.height * scale, borderRadius }}
    >
      <div className="device-screen" style={{ ...size, transform: `scale(${scale})` }}>
        <iframe title="Demarc" src={initialUrl} onLoad={(event) => handleLoad(event.currentTarget)} />
        {insets.top > 0 && (
          <div
            className="status-bar"
            aria-hidden
            style={{ height: insets.top, paddingInline: insets.top * 0.75 }}
          >
            9:41 <span className="battery" />
          </div>
        )}
        {insets.bottom > 0 && <div className="home-indicator" />}
      </div>
    </div>
  );
}
