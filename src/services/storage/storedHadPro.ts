import type { StoredValue } from './storedValue';

/** True from the start of Pro until the user dismisses the notice of its lapse. */
export const storedHadPro: StoredValue<boolean> = { key: 'hadPro', defaultValue: false };
