import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function ReminderSettingsScreen(): ReactElement {
  return (
    <Screen title="ReminderSettings" kind="stack">
      <Skeleton />
    </Screen>
  );
}
