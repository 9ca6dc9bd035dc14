import type { ReactElement } from 'react';

import { DevSection } from './DevSection';

export function MonitoringSection(): ReactElement {
  return <DevSection title="Monitoring" />;
}
