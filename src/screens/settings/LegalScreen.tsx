import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function LegalScreen(): ReactElement {
  return (
    <Screen title="Legal" kind="stack">
      <Skeleton />
    </Screen>
  );
}
