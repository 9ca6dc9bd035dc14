import type { ReactElement } from 'react';

import { DevSection } from './DevSection';

export function SourceSection(): ReactElement {
  return <DevSection title="Source" />;
}
