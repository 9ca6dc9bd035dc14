import type { IconName } from '../../components/Icon';
import type { CheckKind, CheckResult } from '../../domain/monitor/checks';

const FINANCE_URL = 'https://www.nyc.gov/site/finance/vehicles';

interface Channel {
  icon: IconName;
  url: string;
  displayAddress: string;
}

function buildPhoneChannel(phoneNumber: string): Channel {
  return { icon: 'call-outline', url: `tel:+1-${phoneNumber}`, displayAddress: phoneNumber };
}

function buildWebChannel(url: string, displayAddress = 'nyc.gov'): Channel {
  return { icon: 'globe-outline', url, displayAddress };
}

export const officialChannels = {
  tlcPhone: buildPhoneChannel('718-391-5501'),
  tlcPortal: buildWebChannel('https://www.nyc.gov/tlcup', 'nyc.gov/tlcup'),
  newDrivers: buildWebChannel(
    'https://www.nyc.gov/site/tlc/drivers/get-a-tlc-drivers-license.page',
  ),
  drugTestPhone: buildPhoneChannel('800-923-2624'),
  dmvPhone: buildPhoneChannel('518-486-9786'),
  dmvSite: buildWebChannel('https://dmv.ny.gov', 'dmv.ny.gov'),
  judgment: buildWebChannel(`${FINANCE_URL}/services-tickets-in-judgment.page`),
  cityPay: buildWebChannel('https://a836-citypay.nyc.gov/citypay/Parking'),
  dispute: buildWebChannel(`${FINANCE_URL}/dispute-a-ticket.page`),
  cityPhone: buildPhoneChannel('212-639-9675'),
};

export type ChannelName = keyof typeof officialChannels;

const channelNamesByKind: Record<CheckKind, ChannelName[]> = {
  driver: ['tlcPhone', 'tlcPortal'],
  vehicle: ['tlcPhone', 'tlcPortal', 'dmvPhone', 'dmvSite'],
  tickets: ['cityPay', 'dispute', 'cityPhone'],
  application: ['tlcPortal', 'tlcPhone', 'drugTestPhone', 'newDrivers'],
};

/** The city advises a driver with judgments to read its page about them before paying online. */
export function listChannelNames(result: CheckResult): ChannelName[] {
  const names = channelNamesByKind[result.kind];
  return result.kind === 'tickets' && result.judgmentDueCents > 0 ? ['judgment', ...names] : names;
}
