import { useEffect, useRef } from 'react';

import { useServices } from '@/context/services-context';
import type { PageImage } from '@/lib/documents/source-page';
import { ignoreFailure } from '@/lib/errors/ignore-failure';

/** Deletes the file of an image when it leaves `images`, and of the rest on unmount. */
export function useFileCleanup(images: readonly PageImage[]): void {
  const { files } = useServices();
  const ownedImagesRef = useRef(images);

  useEffect(() => {
    const keptImages = new Set(images);
    for (const image of ownedImagesRef.current) {
      if (!keptImages.has(image)) void ignoreFailure(files.deleteFile(image.uri));
    }
    ownedImagesRef.current = images;
  }, [files, images]);

  useEffect(
    () => () => {
      for (const image of ownedImagesRef.current) void ignoreFailure(files.deleteFile(image.uri));
    },
    [files],
  );
}
