import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { CheckScreen } from './CheckScreen';
import { useScreenCheck } from './useScreenCheck';

export function CheckResultScreen({ route }: ScreenProps<'CheckResult'>): ReactElement {
  const screenCheck = useScreenCheck(route.params.kind);
  return <CheckScreen {...screenCheck} />;
}
