import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { Printer, PrintRequest } from '@/lib/services/printer';

/** Android's WebView encodes the HTML as base64, and loads a blank page when that exceeds 20 MiB. */
const MAX_ANDROID_HTML_BYTES = 15 * BYTES_PER_MEGABYTE;

/** expo-print never settles when the system ends the web view's process. */
export const PRINT_TIMEOUT_MS = 120_000;

export function createDevicePrinter(): Printer {
  // Concurrent calls to expo-print can hang.
  const enqueue = pLimit(1);
  const isAndroid = Platform.OS === 'android';
  return {
    maxHtmlBytes: isAndroid ? MAX_ANDROID_HTML_BYTES : Number.POSITIVE_INFINITY,
    printToFile: (request) =>
      enqueue(async () => {
        const options = isAndroid ? getAndroidOptions(request) : getIosOptions(request);
        const { uri } = await pTimeout(printToFileAsync(options), { milliseconds: PRINT_TIMEOUT_MS });
        return uri;
      }),
  };
}

/** Android ignores the `margins` option, and takes the paper size in whole points. */
function getAndroidOptions({ html, paperSize, margins }: PrintRequest): FilePrintOptions {
  const { top, right, bottom, left } = margins;
  return {
    html: addStyle(html, `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`),
    width: Math.round(paperSize.width),
    height: Math.round(paperSize.height),
    // The default follows the system's font size.
    textZoom: 100,
  };
}

/**
 * WebKit prints a CSS pixel as 0.8 pt, not 0.75 pt, unless it must shrink the page to fit the content. With
 * content as wide as the printable area, a CSS point is a point on paper, as it is on Android.
 */
function getIosOptions({ html, paperSize, margins }: PrintRequest): FilePrintOptions {
  const printableWidth = paperSize.width - margins.left - margins.right;
  return { html: addStyle(html, `html { min-width: ${printableWidth}pt; }`), ...paperSize, margins };
}

function addStyle(html: string, css: string): string {
  if (!html.includes('</head>')) throw new Error('html has no </head> tag to receive the page style');
  return html.replace('</head>', `<style>${css}</style></head>`);
}
