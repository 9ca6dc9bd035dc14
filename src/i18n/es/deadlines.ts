import type { deadlines as english } from '../en/deadlines';
import type { Translation } from '../translation';

export const deadlines: Translation<typeof english> = {};
