import type { exam as english } from '../en/exam';
import type { Translation } from '../translation';

export const exam: Translation<typeof english> = {};
