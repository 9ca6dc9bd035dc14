import capitalize from 'lodash/capitalize';

const ABBREVIATION_PATTERN = /^(LLC|LLP|LP|NY|NYC|TLC|USA|II|III)$/;

/** TLC publishes company names in upper case. */
export function formatCompanyName(name: string): string {
  return name.replace(/[\w']+/g, (word) =>
    ABBREVIATION_PATTERN.test(word) ? word : capitalize(word),
  );
}
