import type { ReactElement } from 'react';

import { Text } from './Text';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center">
      {children}
    </Text>
  );
}
