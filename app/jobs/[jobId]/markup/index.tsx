import type { ReactElement } from 'react';

import { MarkupSourcesScreen } from '@/components/markup-sources/markup-sources-screen';

export default function MarkupSourcesRoute(): ReactElement {
  return <MarkupSourcesScreen />;
}
