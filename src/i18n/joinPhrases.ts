import compact from 'lodash/compact';

/** Joins the phrases that are present with a middle dot, which never starts a line. */
export function joinPhrases(...phrases: (string | number | false | null | undefined)[]): string {
  return compact(phrases).join('\u00a0· ');
}
