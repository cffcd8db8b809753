import { createFakeShareSheet, type FakeShareSheet } from '@/dev/system.fake';
import { formatBytes } from '@/lib/format/format-bytes';
import { formatCount } from '@/lib/format/format-count';
import type { Services } from '@/lib/services/services';

import './share-sheet.css';
import { createElement } from './create-element';
import { readFile } from './private-file-system';

const THUMBNAIL_WIDTH_PX = 480;

type ShareSheetServices = Pick<Services, 'files' | 'pdfRenderer'>;

async function showShareDialog(
  { files, pdfRenderer }: ShareSheetServices,
  uri: string,
  fileName: string,
): Promise<void> {
  const file = await readFile(uri);
  const { size, pageCount } = await pdfRenderer.getPageInfo(uri, 0);
  const region = { x: 0, y: 0, ...size };
  const thumbnail = await pdfRenderer.renderRegion({
    uri,
    pageIndex: 0,
    region,
    widthPx: THUMBNAIL_WIDTH_PX,
  });
  const downloadUrl = URL.createObjectURL(file);
  const details = `PDF · ${formatCount(pageCount, 'page')} · ${formatBytes(file.size)}`;

  const dialog = createElement('dialog', { className: 'share-sheet', ariaLabel: 'Share' }, [
    createElement('img', { src: thumbnail.uri, alt: 'First page' }),
    createElement('h2', {}, [fileName]),
    createElement('p', {}, [details]),
    createElement('a', { href: downloadUrl, download: fileName, role: 'button' }, ['Download']),
    createElement('button', { onclick: () => dialog.close() }, ['Close']),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  URL.revokeObjectURL(downloadUrl);
  await files.deleteFile(thumbnail.uri);
}

/** Shows the PDF with a Download button, and resolves when the dialog closes. */
export function createBrowserShareSheet(services: ShareSheetServices): FakeShareSheet {
  const { sharedFiles, sharePdf } = createFakeShareSheet();
  return {
    sharedFiles,
    async sharePdf(uri, fileName) {
      await sharePdf(uri, fileName);
      await showShareDialog(services, uri, fileName);
    },
  };
}
