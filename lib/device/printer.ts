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
  if (!html.includes('</head>')) throw new Error('html has no </head> tag to receive the @page rule');
  const { top, right, bottom, left } = margins;
  const pageStyle = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
  return {
    html: html.replace('</head>', `${pageStyle}</head>`),
    width: Math.round(paperSize.width),
    height: Math.round(paperSize.height),
    // The default follows the system's font size.
    textZoom: 100,
  };
}

function getIosOptions({ html, paperSize, margins }: PrintRequest): FilePrintOptions {
  // No @page rule, because newer WebKit would add its margins to these.
  return { html, ...paperSize, margins };
}
