import { formatCompanyName } from './companyName';

test.each([
  ['HARBOR LIGHT CAR SERVICE LLC', 'Harbor Light Car Service LLC'],
  ["JOE'S 5TH AVE-NY, INC.", "Joe's 5th Ave-NY, Inc."],
])('%s reads as %s', (name, expected) => {
  expect(formatCompanyName(name)).toBe(expected);
});
