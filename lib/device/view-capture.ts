import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/services/images';

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureView(view, { quality }) {
      // No width or height: Android would upscale the capture, and iOS would read them as points. Without
      // useRenderInContext, iOS returns a blank image for a large view and reports success.
      const location = await captureRef(
        { current: view },
        { format: 'jpg', quality, useRenderInContext: true },
      );
      // Android returns a URI, and iOS a path.
      return location.startsWith('file:') ? location : `file://${encodeURI(location)}`;
    },
  };
}
