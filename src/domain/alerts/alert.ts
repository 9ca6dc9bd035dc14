import isMatch from 'lodash/isMatch';
import pickBy from 'lodash/pickBy';

import type { ApiSchemas } from '../apiSchemas';
import type { Reminder } from '../deadlines/reminders';
import { listCheckRequests } from '../monitor/checkRequests';
import type { CheckRequest } from '../monitor/checks';
import type { Identifiers } from '../profile';

/** A change that the server detected in a check. */
export type CheckAlert = ApiSchemas['AlertPage']['alerts'][number];

/** Made on the device, since the server never receives deadlines. */
export interface DeadlineAlert extends Pick<
  Reminder,
  'id' | 'deadlineId' | 'deadlineTitle' | 'dueDate'
> {
  kind: 'deadline';
  createdAt: string;
}

export type Alert = CheckAlert | DeadlineAlert;
export type SavedAlert = Alert & { isRead: boolean };

/** Returns the identifiers that `alert` is about. It is the inverse of `getQueryKey`. */
export function getAlertRequest({ checkKind: kind, queryKey }: CheckAlert): CheckRequest {
  const identifierText = queryKey.slice(`${kind}:`.length);
  const [plate = '', state = '', vehicleLicense] = identifierText.split(':');
  switch (kind) {
    case 'driver':
      return { kind, licenseNumber: identifierText };
    case 'vehicle':
      return { kind, ...pickBy({ plate, state, vehicleLicense }) };
    case 'tickets':
      return { kind, plate, state };
    case 'application':
      return { kind, applicationNumber: identifierText };
  }
}

/** True when an identifier of `alert` has left the profile, whose result is then another record. */
export function hasRemovedIdentifier(alert: CheckAlert, identifiers: Identifiers): boolean {
  const alertRequest = getAlertRequest(alert);
  return !listCheckRequests({ ...identifiers, mode: 'both' }).some((request) =>
    isMatch(request, alertRequest),
  );
}
