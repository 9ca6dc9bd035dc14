import type { Language } from '../../domain/profile';
import type { StoredValue } from './storedValue';

/** Null when exam questions follow the language of the app. */
export const storedQuestionLanguage: StoredValue<Language | null> = {
  key: 'questionLanguage',
  defaultValue: null,
};
