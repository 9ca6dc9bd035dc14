import type { IconName } from '../../components/Icon';
import type { CheckKind } from '../../domain/monitor/checks';
import type { Identifiers } from '../../domain/profile';

export const checkIcons: Record<CheckKind, IconName> = {
  driver: 'id-card-outline',
  vehicle: 'car-outline',
  tickets: 'receipt-outline',
  application: 'document-text-outline',
};

export const profileFieldByKind: Record<CheckKind, keyof Identifiers> = {
  driver: 'tlcLicenseNumber',
  vehicle: 'plateNumber',
  tickets: 'plateNumber',
  application: 'applicationNumber',
};
