import type { CalendarDate } from './calendarDate';

export type Language = 'en' | 'es';
export type UserMode = 'driver' | 'candidate' | 'both';

export interface Identifiers {
  tlcLicenseNumber: string | null;
  plateNumber: string | null;
  plateState: string | null;
  vehicleLicenseNumber: string | null;
  applicationNumber: string | null;
}

export interface Profile extends Identifiers {
  id: string;
  mode: UserMode;
  language: Language;
  examDate: CalendarDate | null;
  disclaimerAcceptedAt: string;
}
