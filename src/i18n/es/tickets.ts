import type { tickets as english } from '../en/tickets';
import type { Translation } from '../translation';

export const tickets: Translation<typeof english> = {};
