import type { ReactElement } from 'react';

import { DevSection } from './DevSection';

export function ProfileSection(): ReactElement {
  return <DevSection title="Profile" />;
}
