import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" kind="tab">
      <Skeleton />
    </Screen>
  );
}
