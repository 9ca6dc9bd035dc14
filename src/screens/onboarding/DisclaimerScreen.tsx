import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen title="Disclaimer" kind="tab">
      <Skeleton />
    </Screen>
  );
}
