import { addCalendarDays, toNewYorkDate, type CalendarDate } from '../../src/domain/calendarDate';
import type { ApiSchemas } from '../../src/domain/apiSchemas';
import type {
  ApplicationResult,
  CheckResult,
  DriverResult,
  Ticket,
  TicketsResult,
  VehicleResult,
} from '../../src/domain/monitor/checks';

const VIN = '4T1C11AK0NU000002';

/** Returns the New York date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): CalendarDate {
  return addCalendarDays(toNewYorkDate(new Date()), dayCount);
}

function buildBaseFields(): Omit<CheckResult, 'kind' | 'queryKey'> {
  const checkedAt = new Date().toISOString();
  return {
    id: '00000000-0000-4000-8000-000000000002',
    status: 'ok',
    flags: [],
    checkedAt,
    source: 'manual',
    sourceUpdatedAt: checkedAt,
  };
}

export function buildDriverRecord(
  overrides: Partial<ApiSchemas['DriverRecord']> = {},
): ApiSchemas['DriverRecord'] {
  return {
    licenseNumber: '5800001',
    displayName: 'Maria R.',
    expirationDate: getRelativeDate(420),
    isWavTrained: true,
    ...overrides,
  };
}

export function buildDriverResult(overrides: Partial<DriverResult> = {}): DriverResult {
  return {
    ...buildBaseFields(),
    kind: 'driver',
    queryKey: 'driver:5800001',
    licenseNumber: '5800001',
    driver: buildDriverRecord(),
    lastSeen: { wasListed: true },
    ...overrides,
  };
}

export function buildVehicleRecord(
  overrides: Partial<ApiSchemas['VehicleRecord']> = {},
): ApiSchemas['VehicleRecord'] {
  return {
    vehicleClass: 'blackCar',
    licenseNumber: '5900002',
    licenseStatus: 'active',
    expirationDate: getRelativeDate(222),
    plate: 'T123456C',
    vin: VIN,
    modelYear: 2022,
    isWheelchairAccessible: false,
    baseName: 'Sample Car Service',
    permit: null,
    ...overrides,
  };
}

export function buildDmvSignal(
  overrides: Partial<ApiSchemas['DmvSignal']> = {},
): ApiSchemas['DmvSignal'] {
  return {
    status: 'ok',
    flags: [],
    vin: VIN,
    make: 'Toyota',
    registrationExpirationDate: getRelativeDate(300),
    sourceUpdatedAt: `${getRelativeDate(-12)}T12:00:00Z`,
    ...overrides,
  };
}

export function buildVehicleResult(overrides: Partial<VehicleResult> = {}): VehicleResult {
  return {
    ...buildBaseFields(),
    kind: 'vehicle',
    queryKey: 'vehicle:T123456C:NY:',
    vehicle: buildVehicleRecord(),
    dmvSignal: buildDmvSignal(),
    lastSeen: { wasListed: true, lastVin: VIN, lastDmvFlags: [] },
    ...overrides,
  };
}

/** The default is an open $115 ticket whose first late fee is 4 days away. */
export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    summonsNumber: '1400000017',
    status: 'open',
    issueDate: getRelativeDate(-26),
    issueTime: '14:45',
    violation: 'fireHydrant',
    violationText: null,
    isCamera: false,
    fineCents: 11_500,
    penaltyCents: 0,
    interestCents: 0,
    reductionCents: 0,
    paymentCents: 0,
    amountDueCents: 11_500,
    agency: 'trafficEnforcement',
    borough: 'queens',
    disputeStatus: null,
    isInJudgment: false,
    judgmentDate: null,
    nextStep: { kind: 'lateFee', earliestDate: getRelativeDate(4), amountCents: 1000 },
    ...overrides,
  };
}

/** The default has two open tickets that total $165.00, and a paid one. */
export function buildTicketsResult(overrides: Partial<TicketsResult> = {}): TicketsResult {
  return {
    ...buildBaseFields(),
    kind: 'tickets',
    queryKey: 'tickets:T123456C:NY',
    status: 'issue',
    flags: ['balanceDue'],
    plate: 'T123456C',
    state: 'NY',
    medallionNumber: null,
    isLastKnownPlate: false,
    tickets: [
      buildTicket({
        summonsNumber: '4900000023',
        issueDate: getRelativeDate(-11),
        violation: 'speedCamera',
        isCamera: true,
        fineCents: 5000,
        amountDueCents: 5000,
        agency: 'transportation',
        nextStep: { kind: 'lateFee', earliestDate: getRelativeDate(19), amountCents: 2500 },
      }),
      buildTicket(),
      buildTicket({
        summonsNumber: '1400000005',
        status: 'paid',
        issueDate: getRelativeDate(-200),
        violation: 'doubleParking',
        paymentCents: 11_500,
        amountDueCents: 0,
        nextStep: null,
      }),
    ],
    openTicketCount: 2,
    totalDueCents: 16_500,
    judgmentDueCents: 0,
    isTotalIncomplete: false,
    lastSeen: { lastPlate: null },
    ...overrides,
  };
}

export function buildApplicationRecord(
  overrides: Partial<ApiSchemas['ApplicationRecord']> = {},
): ApiSchemas['ApplicationRecord'] {
  return {
    status: 'incomplete',
    applicationDate: getRelativeDate(-34),
    interviewDate: null,
    requirements: [
      { code: 'drugTest', status: 'complete' },
      { code: 'wavCourse', status: 'needed' },
      { code: 'defensiveDriving', status: 'complete' },
      { code: 'driverExam', status: 'needed' },
      { code: 'medicalForm', status: 'complete' },
    ],
    ...overrides,
  };
}

export function buildApplicationResult(
  overrides: Partial<ApplicationResult> = {},
): ApplicationResult {
  return {
    ...buildBaseFields(),
    kind: 'application',
    queryKey: 'application:6100001',
    applicationNumber: '6100001',
    isNumeric: true,
    application: buildApplicationRecord(),
    deadlineDate: getRelativeDate(56),
    ...overrides,
  };
}
