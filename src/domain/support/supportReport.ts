import truncate from 'lodash/truncate';

import type { ApiSchemas } from '../apiSchemas';

/** The server's limit, in code points. */
export const MAX_MESSAGE_LENGTH = 5000;
/** Short enough to read before sending, and far below the server's 256 KiB. */
export const MAX_DETAILS_LENGTH = 8000;
export const DETAILS_FILE_NAME = 'details.txt';

const EMAIL_ADDRESS_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** What a report is about. `details` is plain text from the screen that opened the form. */
export interface ReportSubject {
  topic: ApiSchemas['SupportTopic'];
  details?: string;
}

export interface ReportInputs {
  message: string;
  replyAddress: string;
  attachesDetails: boolean;
}

export interface ReportDraft {
  subject: ReportSubject;
  inputs: ReportInputs;
}

export type SupportReport = Required<ApiSchemas['SupportReportForm']>;

/** Only a question's details hold nothing about the user, so only they start attached. */
export function createDraft(subject: ReportSubject): ReportDraft {
  const attachesDetails = subject.topic === 'question';
  return { subject, inputs: { message: '', replyAddress: '', attachesDetails } };
}

export function getMessageLength(message: string): number {
  return Array.from(message.trim()).length;
}

export function isReplyAddressAccepted(text: string): boolean {
  const address = text.trim();
  return address === '' || EMAIL_ADDRESS_PATTERN.test(address);
}

export function buildDetailsText(appLines: readonly string[], subject: ReportSubject): string {
  const text = [...appLines, '', subject.details].join('\n').trim();
  return truncate(text, { length: MAX_DETAILS_LENGTH, omission: '…' });
}

export function buildReport({ subject, inputs }: ReportDraft, detailsText: string): SupportReport {
  return {
    topic: subject.topic,
    message: inputs.message.trim(),
    replyAddress: inputs.replyAddress.trim() || null,
    details: inputs.attachesDetails ? detailsText : null,
  };
}
