import { useState, type ReactElement } from 'react';

import { SwitchRow } from '../../src/components/ListRow';
import { storedProfile } from '../../src/services/storage/storedProfile';
import { readStoredValue, writeStoredValue } from '../../src/services/storage/storedValue';
import { deviceServices } from '../devEnvironment';
import { sampleProfiles, type SampleProfile } from '../sampleProfiles';
import { useDevMenu } from './DevMenuContext';
import { DevAction, DevSection } from './DevSection';

/** Also completes onboarding on a fresh install. */
async function seedSampleProfile(values: SampleProfile['values']): Promise<void> {
  const { storage, generateId } = deviceServices;
  await writeStoredValue(storage, storedProfile, {
    id: generateId(),
    language: 'en',
    examDate: null,
    disclaimerAcceptedAt: new Date().toISOString(),
    ...(await readStoredValue(storage, storedProfile)),
    ...values,
  });
}

export function ProfileSection(): ReactElement {
  const { restartApp } = useDevMenu();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <DevSection title="Profile">
      <SwitchRow title="Show sample profiles" value={isExpanded} onChange={setIsExpanded} />
      {isExpanded &&
        Object.values(sampleProfiles).map(({ title, values }) => (
          <DevAction
            key={title}
            title={title}
            description={
              values.applicationNumber ?? `${values.tlcLicenseNumber}, ${values.plateNumber}`
            }
            onRun={() => seedSampleProfile(values).then(restartApp)}
          />
        ))}
    </DevSection>
  );
}
