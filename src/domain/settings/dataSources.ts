const NYC_DATASET_URL = 'https://data.cityofnewyork.us/d/';
const NYS_DATASET_URL = 'https://data.ny.gov/d/';

/** The official page of each dataset that the server reads, by publisher. */
export const dataSources = [
  {
    publisher: 'tlc',
    datasets: [
      { name: 'forHireDrivers', url: `${NYC_DATASET_URL}xjfq-wh2d` },
      { name: 'medallionDrivers', url: `${NYC_DATASET_URL}jb3k-j3gp` },
      { name: 'forHireVehicles', url: `${NYC_DATASET_URL}8wbx-tsch` },
      { name: 'authorizedMedallions', url: `${NYC_DATASET_URL}rhe8-mgbb` },
      { name: 'inactiveMedallions', url: `${NYC_DATASET_URL}jgtb-hmpg` },
      { name: 'greenCabPermits', url: `${NYC_DATASET_URL}yhuu-4pt3` },
      { name: 'applications', url: `${NYC_DATASET_URL}dpec-ucu7` },
      { name: 'historicalApplications', url: `${NYC_DATASET_URL}p32s-yqxq` },
    ],
  },
  { publisher: 'finance', datasets: [{ name: 'tickets', url: `${NYC_DATASET_URL}nc67-uf89` }] },
  { publisher: 'dmv', datasets: [{ name: 'registrations', url: `${NYS_DATASET_URL}w4pv-hbkt` }] },
] as const;
