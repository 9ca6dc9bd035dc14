import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function EditProfileScreen(): ReactElement {
  return (
    <Screen title="EditProfile" kind="stack">
      <Skeleton />
    </Screen>
  );
}
