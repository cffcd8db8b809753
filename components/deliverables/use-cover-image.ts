import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { RenderedImage } from '@/lib/services/images';
import { PdfError, type PdfRenderer } from '@/lib/services/pdf-renderer';

const COVER_WIDTH_PX = 900;

/** `damaged`: the PDF cannot be opened. `failed`: only its picture could not be made, as on a full phone. */
export type CoverImage =
  { status: 'loading' | 'damaged' | 'failed' } | { status: 'ready'; image: RenderedImage };

/** Renders the first page of the PDF at `pdfPath`, and deletes the picture when it is no longer shown. */
export function useCoverImage(pdfPath: string): CoverImage {
  const { files, pdfRenderer } = useServices();
  const [cover, setCover] = useState<CoverImage>({ status: 'loading' });

  useEffect(() => {
    const rendering = renderFirstPage(pdfRenderer, files.getUri(pdfPath));
    rendering.then(
      (image) => setCover({ status: 'ready', image }),
      (error: unknown) => setCover({ status: error instanceof PdfError ? 'damaged' : 'failed' }),
    );
    return () => void ignoreFailure(rendering.then((image) => files.deleteFile(image.uri)));
  }, [files, pdfRenderer, pdfPath]);

  return cover;
}

async function renderFirstPage(pdfRenderer: PdfRenderer, uri: string): Promise<RenderedImage> {
  const { size } = await pdfRenderer.getPageInfo(uri, 0);
  return pdfRenderer.renderRegion({
    uri,
    pageIndex: 0,
    region: { x: 0, y: 0, ...size },
    widthPx: COVER_WIDTH_PX,
  });
}
