import type { ReactElement } from 'react';

import { DevSection } from './DevSection';

export function NotificationSection(): ReactElement {
  return <DevSection title="Notification" />;
}
