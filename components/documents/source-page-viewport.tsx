import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingIndicator } from '@/components/ui/state-message';
import { PageStatus } from '@/components/viewport/page-status';
import { PageViewport } from '@/components/viewport/page-viewport';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import { readSourcePage, type OpenedSource } from '@/lib/documents/open-source-file';
import type { SourcePage } from '@/lib/documents/source-page';

interface SourcePageViewportProps extends Omit<ComponentProps<typeof PageViewport>, 'page'> {
  source: OpenedSource;
  /** Also pass it as the `key`. */
  pageIndex: number;
}

/** Reads the size of one page, then shows that page. */
export function SourcePageViewport({
  source,
  pageIndex,
  ...viewportProps
}: SourcePageViewportProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const [page, setPage] = useState<SourcePage>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) readSourcePage(services, source, pageIndex).then(setPage, () => setHasFailed(true));
  }, [services, source, pageIndex, hasFailed]);

  if (page) return <PageViewport page={page} {...viewportProps} />;
  if (hasFailed) return <PageStatus status="failed" retry={() => setHasFailed(false)} />;
  return (
    <View style={[styles.loading, { backgroundColor: colors.surfaceVariant }]}>
      <LoadingIndicator label="Loading page…" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
