import type { NavigationProp } from '@react-navigation/native';

import type { CheckKind } from '../../domain/monitor/checks';

export function openCheck(
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  kind: CheckKind,
): void {
  if (kind === 'tickets') navigation.navigate('Tickets');
  else if (kind === 'application') navigation.navigate('ApplicationStatus');
  else navigation.navigate('CheckResult', { kind });
}
