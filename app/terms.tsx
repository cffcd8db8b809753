import type { ReactElement } from 'react';

import { TERMS_PAGE } from '@/components/settings/legal-pages';
import { LegalScreen } from '@/components/settings/legal-screen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen page={TERMS_PAGE} />;
}
