import type { ReactElement } from 'react';

import { spacing } from '../constants/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" style={{ marginTop: spacing.sm }}>
      {children}
    </Text>
  );
}
