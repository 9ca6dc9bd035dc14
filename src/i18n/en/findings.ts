export const findings = {
  noLongerListed: {
    label: 'No longer listed',
    summary: '{{license}} is no longer on TLC’s active list.',
    advice:
      'TLC leaves suspended and expired licenses off this list. Verify with TLC before you drive.',
  },
  notActive: {
    label: 'May not be active',
    summary: '{{license}} is not shown as active.',
    advice: 'Verify with TLC or the vehicle’s owner before you drive.',
  },
  expired: {
    label: 'May be expired',
    summary: '{{license}} is shown as expired.',
    advice: 'A recent renewal may not show yet. Verify with TLC before you drive.',
  },
  dmvRevoked: {
    label: 'Possible issue',
    summary: 'Your vehicle’s registration may be revoked.',
    advice: 'DMV data is published about once a month. Verify with the DMV before you drive.',
  },
  dmvSuspended: {
    label: 'Possible issue',
    summary: 'Your vehicle’s registration may be suspended.',
    advice:
      'A suspension that was lifted recently can still show. Verify with the DMV before you drive.',
  },
  dmvExpired: {
    label: 'Possible issue',
    summary: 'Your vehicle’s registration may have expired.',
    advice: 'A recent renewal may not show yet. Verify with the DMV before you drive.',
  },
  dmvScofflaw: {
    label: 'Possible issue',
    summary: 'Your registration may be flagged for unpaid tickets.',
    advice: 'This can block a renewal. Verify with the DMV.',
  },
  permitNotActive: {
    label: 'Possible issue',
    summary: 'Your green cab permit is not shown as active.',
    advice:
      'A green cab needs both its permit and its vehicle license. Verify with TLC before you drive.',
  },
  permitExpired: {
    label: 'Possible issue',
    summary: 'Your green cab permit is shown as expired.',
    advice: 'A recent renewal may not show yet. Verify with TLC before you drive.',
  },
  bootRisk: {
    label: 'Boot risk',
    summary: 'Your vehicle could be booted or towed.',
    advice:
      'More than $350 is in judgment. Read the city’s instructions before you pay online: a car can be booted before the payment is processed.',
  },
  registrationRisk: {
    label: 'Registration risk',
    summary: 'Tickets in judgment could block your registration.',
    advice: 'With three unpaid judgments in 18 months, the DMV can refuse to renew it.',
  },
  applicationDenied: {
    label: 'Shown as denied',
    summary: 'Your application is shown as denied.',
    advice: 'Public data does not give the reason. Ask TLC why, and what you can do next.',
  },
  expiryPassed: {
    label: 'May be expired',
    summary: '{{license}} may have expired since the last check.',
    advice: 'The saved expiration date has passed. Check again to see whether a renewal shows.',
  },
  permitExpiryPassed: {
    label: 'May be expired',
    summary: 'Your green cab permit may have expired since the last check.',
    advice: 'The saved expiration date has passed. Check again to see whether a renewal shows.',
  },
  applicationOverdue: {
    label: 'Past day 90',
    summary: 'Your application’s 90 days appear to have ended.',
    advice: 'Contact TLC to ask where it stands and what to do next.',
  },
  balanceDue: {
    label: 'Balance due',
    summary: 'City records show unpaid tickets.',
    advice: 'Pay or dispute a ticket within 30 days to avoid late fees.',
  },
  totalIncomplete: {
    label: 'Total incomplete',
    summary: 'You may owe more than the total shown.',
    advice:
      'The city’s data has no readable amount for at least one ticket. Look it up on CityPay.',
  },
  identifierMismatch: {
    label: 'Numbers differ',
    summary: 'Your plate and vehicle license do not match.',
    advice: 'This result may be for another vehicle. If you changed cars, update both numbers.',
  },
  applicationStatusUnknown: {
    label: 'Status unclear',
    summary: 'Your application’s status is unclear.',
    advice: 'Rooflight does not recognize the status that TLC published. Verify with TLC.',
  },
  licenseNotFound: {
    label: 'Not found',
    summary: '{{license}} was not found on TLC’s active list.',
    advice:
      'No public record found; this may be normal for new licenses. Suspended and expired licenses are left off too, so if you hold a license, verify with TLC before you drive.',
  },
  medallionNotFound: {
    label: 'Not found',
    summary: 'No plate was found for your medallion.',
    advice:
      'Tickets are filed by plate, so they could not be checked. Enter the cab’s plate instead.',
  },
  applicationNotFound: {
    label: 'Not found',
    summary: 'Your application was not found in TLC’s public data.',
    advice:
      'No public record found; this may be normal for new applications. Compare the number with the one TLC gave you.',
  },
  applicationNotNumeric: {
    label: 'Not found',
    summary: 'Your application number could not be looked up.',
    advice: 'TLC’s application numbers have only digits. Compare yours with the one TLC gave you.',
  },
  plateUnconfirmed: {
    label: 'Check the plate',
    summary: 'Check that your plate and state are right.',
    advice:
      'This plate has no ticket history and was not found on TLC’s lists, so it may be mistyped.',
  },
  stale: {
    label: 'Out of date',
    summary: 'The last check was more than a day ago.',
    advice: 'Public records change every day. Check again for a current result.',
  },
  registrationExpiryPassed: {
    label: 'Verify renewal',
    summary: 'The registration’s last known expiration date has passed.',
    advice:
      'DMV data is published about once a month, so a renewal may not show yet. Check the date on your registration.',
  },
  dmvUnavailable: {
    label: 'Partly checked',
    summary: 'DMV data was unavailable at the last check.',
    advice: 'Only TLC’s record was checked. Any DMV warning here is from an earlier check.',
  },
  lastKnownPlate: {
    label: 'Last known plate',
    summary: 'Tickets were checked for the medallion’s last known plate.',
    advice: 'TLC lists no plate for it now. If the cab has a new plate, enter that instead.',
  },
} as const;
