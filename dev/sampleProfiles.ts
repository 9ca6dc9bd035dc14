import type { Identifiers, Profile } from '../src/domain/profile';

export interface SampleProfile {
  title: string;
  values: Identifiers & Pick<Profile, 'mode'>;
}

const emptyIdentifiers: Identifiers = {
  tlcLicenseNumber: null,
  plateNumber: null,
  plateState: null,
  vehicleLicenseNumber: null,
  applicationNumber: null,
};

function buildDriver(title: string, tlcLicenseNumber: string, plateNumber: string): SampleProfile {
  return {
    title,
    values: {
      ...emptyIdentifiers,
      mode: 'driver',
      tlcLicenseNumber,
      plateNumber,
      plateState: 'NY',
    },
  };
}

function buildCandidate(title: string, applicationNumber: string): SampleProfile {
  return { title, values: { ...emptyIdentifiers, mode: 'candidate', applicationNumber } };
}

/** The made-up identities of server/dev/source/samples.py. */
export const sampleProfiles = {
  allClear: buildDriver('All clear', '5800001', 'T100001C'),
  openTickets: buildDriver('Open tickets', '5800002', 'T123456C'),
  bootRisk: buildDriver('Boot risk', '5800003', 'T100003C'),
  dmvSuspended: buildDriver('DMV suspension', '5800004', 'T100004C'),
  greenCab: buildDriver('Green cab', '5800005', 'T100005C'),
  expired: buildDriver('Expired licenses', '5800006', 'T100006C'),
  malformedTickets: buildDriver('Unreadable tickets', '5800001', 'T100007C'),
  longHistory: buildDriver('1,200 tickets', '5800001', 'T100008C'),
  notFound: buildDriver('Unknown license and plate', '5800009', 'T999999C'),
  medallion: buildDriver('Medallion', '5800003', '7A21'),
  suspendedMedallion: buildDriver('Suspended medallion', '5800003', '7A22'),
  unresolvedMedallion: buildDriver('Unknown medallion', '5800003', '7A99'),
  applicationIncomplete: buildCandidate('Application in progress', '6100001'),
  applicationUnderReview: buildCandidate('Application under review', '6100002'),
  applicationInterview: buildCandidate('Application with an interview', '6100003'),
  applicationApproved: buildCandidate('Application approved', '6100004'),
  applicationDenied: buildCandidate('Application denied', '6100005'),
  applicationOverdue: buildCandidate('Application past day 90', '6100006'),
};
