import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '@/context/services-context';
import { useFileCleanup } from '@/hooks/use-file-cleanup';
import { createPageImageQueue, requestPageImage } from '@/lib/documents/request-page-image';
import { getPageRect, type PageImage, type SourcePage } from '@/lib/documents/source-page';
import { getBasePixelDensity, getDetailRegion } from '@/lib/viewport/detail-region';
import type { ViewportFrame } from '@/lib/viewport/viewport';

export interface PageImages {
  status: 'loading' | 'ready' | 'failed';
  /** Bottom first: the whole page, then sharper regions. */
  images: PageImage[];
  retry: () => void;
}

/** Renders the page once, and its visible region for each frame. It deletes every file that it stops showing. */
export function usePageImages(page: SourcePage, frame: ViewportFrame): PageImages {
  const services = useServices();
  const [queue] = useState(createPageImageQueue);
  const [baseImage, setBaseImage] = useState<PageImage>();
  const [detailImages, setDetailImages] = useState<PageImage[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return requestPageImage(services, queue, {
      page,
      rect: getPageRect(page),
      pixelDensity: getBasePixelDensity(page),
      onRender: setBaseImage,
      onError: () => setHasFailed(true),
    });
  }, [services, queue, page, hasFailed]);

  useEffect(() => {
    const region = getDetailRegion(page, frame, PixelRatio.get());
    if (region === undefined || hasFailed) return;
    return requestPageImage(services, queue, {
      page,
      ...region,
      // The previous region stays underneath, because the new one takes some frames to decode.
      onRender: (image) => setDetailImages((previous) => [...previous.slice(-1), image]),
      // The base image still shows the region, and the next gesture tries again.
      onError: () => setDetailImages([]),
    });
  }, [services, queue, page, frame, hasFailed]);

  const allImages = baseImage ? [baseImage, ...detailImages] : detailImages;
  useFileCleanup(allImages);

  const needsDetail = getDetailRegion(page, frame, PixelRatio.get()) !== undefined;
  const readyStatus = baseImage ? 'ready' : 'loading';
  return {
    status: hasFailed ? 'failed' : readyStatus,
    images: needsDetail ? allImages : allImages.slice(0, 1),
    retry: () => setHasFailed(false),
  };
}
