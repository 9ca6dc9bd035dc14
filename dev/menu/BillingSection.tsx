import type { ReactElement } from 'react';

import { DevSection } from './DevSection';

export function BillingSection(): ReactElement {
  return <DevSection title="Billing" />;
}
