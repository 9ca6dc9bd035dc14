import type { ReactElement } from 'react';

import { fakeBilling } from '../devEnvironment';
import type { FakeStoreState } from '../FakeBilling';
import { DevAction, DevSection } from './DevSection';

const storeBehaviors: [string, Partial<FakeStoreState>][] = [
  ['Purchases succeed', { purchaseOutcome: 'purchased' }],
  ['Purchases are refused', { purchaseOutcome: 'refused' }],
  ['Purchases are cancelled', { purchaseOutcome: 'cancelled' }],
  ['Purchases stay pending', { purchaseOutcome: 'pending' }],
  ['Trial is offered', { isTrialEligible: true }],
  ['Trial is not offered', { isTrialEligible: false }],
  ['Store answers normally', { availability: 'available' }],
  ['Store is unavailable', { availability: 'unavailable' }],
  ['Store never answers', { availability: 'unresponsive' }],
  ['Sign out of the store until Restore', { isSignedIn: false }],
];

export function BillingSection(): ReactElement {
  return (
    <DevSection title="Billing">
      <DevAction title="Grant Pro monthly" onRun={() => fakeBilling.grantProduct('monthly')} />
      <DevAction title="Grant Pro yearly" onRun={() => fakeBilling.grantProduct('yearly')} />
      <DevAction title="Grant exam unlock" onRun={() => fakeBilling.grantProduct('examUnlock')} />
      <DevAction title="Expire Pro" onRun={() => fakeBilling.revokeFeature('monitorPro')} />
      <DevAction title="Refund exam unlock" onRun={() => fakeBilling.revokeFeature('examUnlock')} />
      <DevAction
        title="Complete pending purchases"
        onRun={() => fakeBilling.completePendingPurchases()}
      />
      {storeBehaviors.map(([title, changes]) => (
        <DevAction key={title} title={title} onRun={() => fakeBilling.updateState(changes)} />
      ))}
    </DevSection>
  );
}
