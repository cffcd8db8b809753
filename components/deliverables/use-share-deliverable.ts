import { useServices } from '@/context/services-context';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import type { Deliverable } from '@/lib/storage/schemas/deliverable';

export function useShareDeliverable({ pdfUri, fileName }: Deliverable): AsyncAction<[]> {
  const { files, shareSheet } = useServices();
  return useAsyncAction(
    () => shareSheet.sharePdf(files.getUri(pdfUri), fileName),
    'The PDF couldn’t be shared. Check that this phone has free space, then try again.',
  );
}
