import compact from 'lodash/compact';

import type {
  ApplicationResult,
  CheckResult,
  DriverResult,
  TicketsResult,
  VehicleResult,
} from '../../../domain/monitor/checks';
import type { CheckState } from '../../../domain/monitor/checkState';
import { formatCompanyName } from '../../../domain/monitor/companyName';
import type { CheckWording } from '../../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../../i18n/formatters';
import { joinPhrases } from '../../../i18n/joinPhrases';
import { buildSection, formatSections, type DetailSection } from './detailSection';
import { describeFinding, describeRequest, getBadge, listResultDates } from './resultText';
import { describeIssueDate, getViolationName } from './ticketText';

function listDriverSections(
  { t, formatDate }: CheckWording,
  { driver, flags }: DriverResult,
): DetailSection[] {
  if (!driver) return [];
  return [
    buildSection(t('monitor.sections.record'), [
      [t('monitor.fields.name'), driver.displayName],
      [t('monitor.fields.licenseNumber'), driver.licenseNumber],
      [t('monitor.fields.status'), flags.length === 0 && t('monitor.summary.listed')],
      [
        t('monitor.fields.expirationDate'),
        driver.expirationDate && formatDate(driver.expirationDate),
      ],
      [t('monitor.fields.wavTraining'), driver.isWavTrained && t('monitor.values.yes')],
    ]),
  ];
}

function listVehicleSections(
  { t, formatDate }: CheckWording,
  { vehicle, dmvSignal }: VehicleResult,
): DetailSection[] {
  const formatKnownDate = (date: string | null): string | null => date && formatDate(date);
  const isYellowCab = vehicle?.vehicleClass === 'yellowCab';
  const permit = vehicle?.permit ?? null;
  return [
    vehicle &&
      buildSection(t('monitor.sections.record'), [
        [t('monitor.fields.status'), t(`monitor.licenseStatuses.${vehicle.licenseStatus}`)],
        [t('monitor.fields.expirationDate'), formatKnownDate(vehicle.expirationDate)],
        [
          t(isYellowCab ? 'monitor.fields.medallion' : 'monitor.fields.vehicleLicense'),
          vehicle.licenseNumber,
        ],
        [t('monitor.fields.plate'), vehicle.plate],
        [t('monitor.fields.vehicleClass'), t(`monitor.vehicleClasses.${vehicle.vehicleClass}`)],
        [t('monitor.fields.modelYear'), vehicle.modelYear?.toString()],
        [
          t('monitor.fields.wheelchairAccessible'),
          vehicle.isWheelchairAccessible && t('monitor.values.yes'),
        ],
        [
          t(isYellowCab ? 'monitor.fields.agent' : 'monitor.fields.base'),
          vehicle.baseName && formatCompanyName(vehicle.baseName),
        ],
      ]),
    permit &&
      buildSection(t('monitor.sections.permit'), [
        [
          t('monitor.fields.status'),
          t(`monitor.licenseStatuses.${permit.isActive ? 'active' : 'inactive'}`),
        ],
        [t('monitor.fields.expirationDate'), formatKnownDate(permit.expirationDate)],
        [t('monitor.fields.permitNumber'), permit.permitNumber],
      ]),
    dmvSignal &&
      buildSection(t('monitor.sections.dmv'), [
        [t('monitor.fields.status'), t(`monitor.dmvStatuses.${dmvSignal.status}`)],
        [t('monitor.fields.expirationDate'), formatKnownDate(dmvSignal.registrationExpirationDate)],
        [t('monitor.fields.make'), dmvSignal.make],
        [t('monitor.fields.vin'), dmvSignal.vin],
        [t('monitor.fields.dmvDataDate'), formatKnownDate(dmvSignal.sourceUpdatedAt)],
      ]),
  ].filter((section) => section !== null);
}

function listTicketsSections(wording: CheckWording, result: TicketsResult): DetailSection[] {
  const { t } = wording;
  return [
    buildSection(t('monitor.kinds.tickets'), [
      [t('monitor.fields.plate'), result.plate],
      [
        t(result.isTotalIncomplete ? 'tickets.totalAtLeast' : 'tickets.totalDue'),
        result.plate && formatMoney(result.totalDueCents),
      ],
    ]),
    buildSection(
      t('tickets.openCount', { count: result.openTicketCount }),
      result.tickets
        .filter(({ status }) => status === 'open')
        .map((ticket) => [
          t('tickets.summons', { number: ticket.summonsNumber }),
          joinPhrases(
            describeIssueDate(wording, ticket),
            getViolationName(t, ticket),
            ticket.amountDueCents && formatMoney(ticket.amountDueCents),
          ),
        ]),
    ),
  ];
}

function listApplicationSections(
  { t, formatDate }: CheckWording,
  result: ApplicationResult,
): DetailSection[] {
  if (!result.application) return [];
  const { applicationDate, interviewDate } = result.application;
  return [
    buildSection(t('monitor.sections.record'), [
      [t('monitor.application.fields.number'), result.applicationNumber],
      [
        t('monitor.application.fields.applicationDate'),
        applicationDate && formatDate(applicationDate),
      ],
      [
        t('monitor.application.fields.deadlineDate'),
        result.deadlineDate && formatDate(result.deadlineDate),
      ],
      [t('monitor.application.fields.interviewDate'), interviewDate && formatDate(interviewDate)],
    ]),
  ];
}

export function listResultSections(wording: CheckWording, result: CheckResult): DetailSection[] {
  switch (result.kind) {
    case 'driver':
      return listDriverSections(wording, result);
    case 'vehicle':
      return listVehicleSections(wording, result);
    case 'tickets':
      return listTicketsSections(wording, result);
    case 'application':
      return listApplicationSections(wording, result);
  }
}

export function getDisclaimer({ t }: CheckWording, { kind }: CheckResult): string {
  return t(kind === 'tickets' ? 'monitor.disclaimers.finance' : 'monitor.disclaimers.tlc');
}

/** Returns `result` as plain text for the clipboard and for a support report. */
export function formatResultDetails(
  wording: CheckWording,
  check: CheckState,
  result: CheckResult,
): string {
  const { t, formatDateTime } = wording;
  const requirements = (result.kind === 'application' && result.application?.requirements) || [];
  const checklist = buildSection(
    t('monitor.application.checklist'),
    requirements.map(({ code, status }) => [
      t(`monitor.application.requirements.${code}`),
      t(`monitor.application.requirementStatuses.${status}`),
    ]),
  );
  const headerLines = [
    joinPhrases(
      t(`monitor.screenTitles.${check.kind}`),
      check.request && describeRequest(wording, check.request),
    ),
    getBadge(wording, check).label,
    ...check.findings.map((finding) => describeFinding(t, check.kind, finding)),
    // The text is read on another day, so it cannot say "today".
    ...listResultDates({ ...wording, formatRecentTime: formatDateTime }, result),
  ];
  const body = formatSections([...listResultSections(wording, result), checklist]);
  return compact([headerLines.join('\n'), body, getDisclaimer(wording, result)]).join('\n\n');
}
