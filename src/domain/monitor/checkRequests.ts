import type { Identifiers, Profile, UserMode } from '../profile';
import type { CheckKind, CheckRequest, SavedResults } from './checks';

export const checkKindsByMode: Record<UserMode, readonly CheckKind[]> = {
  driver: ['driver', 'vehicle', 'tickets'],
  candidate: ['application'],
  both: ['driver', 'vehicle', 'tickets', 'application'],
};

/** The rule matches server/src/rooflight/checks/identifiers.py. */
export function isMedallionNumber(plate: string, state: string): boolean {
  return state === 'NY' && /^\d[A-Z]\d{2}$/.test(plate);
}

/** Returns null when `identifiers` lacks what a check of `kind` needs. */
function buildCheckRequest(kind: CheckKind, identifiers: Identifiers): CheckRequest | null {
  const {
    tlcLicenseNumber: licenseNumber,
    plateNumber: plate,
    plateState: state,
    vehicleLicenseNumber: vehicleLicense,
    applicationNumber,
  } = identifiers;
  const plateFields = plate && state ? { plate, state } : null;
  switch (kind) {
    case 'driver':
      return licenseNumber ? { kind, licenseNumber } : null;
    case 'vehicle':
      return plateFields || vehicleLicense ? { kind, ...plateFields, vehicleLicense } : null;
    case 'tickets':
      return plateFields && { kind, ...plateFields };
    case 'application':
      return applicationNumber ? { kind, applicationNumber } : null;
  }
}

/** Returns the `queryKey` that the server puts in the result of `request`. */
export function getQueryKey(request: CheckRequest): string {
  switch (request.kind) {
    case 'driver':
      return `driver:${request.licenseNumber}`;
    case 'vehicle':
      return `vehicle:${request.plate ?? ''}:${request.state ?? ''}:${request.vehicleLicense ?? ''}`;
    case 'tickets':
      return `tickets:${request.plate}:${request.state}`;
    case 'application':
      return `application:${request.applicationNumber}`;
  }
}

/** The server keeps no history for a free device, so a request carries what the app last saw. */
function addLastListing(request: CheckRequest, savedResults: SavedResults): CheckRequest {
  const result = savedResults[request.kind];
  return result?.queryKey === getQueryKey(request) && result.kind !== 'application'
    ? { ...request, ...result.lastSeen }
    : request;
}

/** Returns a request for each check of the profile's mode that has its identifiers. */
export function listCheckRequests(
  profile: Identifiers & Pick<Profile, 'mode'>,
  savedResults: SavedResults = {},
): CheckRequest[] {
  return checkKindsByMode[profile.mode]
    .map((kind) => buildCheckRequest(kind, profile))
    .filter((request) => request !== null)
    .map((request) => addLastListing(request, savedResults));
}

/** Returns the query keys of every check that `identifiers` allows, in any mode. */
export function listQueryKeys(identifiers: Identifiers): string[] {
  return listCheckRequests({ ...identifiers, mode: 'both' }).map(getQueryKey);
}
