import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function ExamHomeScreen(): ReactElement {
  return (
    <Screen title="ExamHome" kind="tab">
      <Skeleton />
    </Screen>
  );
}
