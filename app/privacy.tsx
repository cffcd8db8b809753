import type { ReactElement } from 'react';

import { PRIVACY_PAGE } from '@/components/settings/legal-pages';
import { LegalScreen } from '@/components/settings/legal-screen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen page={PRIVACY_PAGE} />;
}
