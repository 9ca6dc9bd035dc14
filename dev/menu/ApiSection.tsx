import type { ReactElement } from 'react';

import { SwitchRow } from '../../src/components/ListRow';
import { memoryApi } from '../devEnvironment';
import type { MemoryApiFault } from '../memoryApi/MemoryApi';
import { DevAction, DevSection } from './DevSection';

const faults: [string, MemoryApiFault | null][] = [
  ['API answers normally', null],
  ['API times out', 'timeout'],
  ['API returns 500', 'serverError'],
  ['API is unreachable', 'unreachable'],
  ['API answers with HTML', 'htmlPage'],
];

export interface ApiSectionProps {
  usesMemoryApi: boolean;
  onUseMemoryApi: (usesMemoryApi: boolean) => void;
}

export function ApiSection({ usesMemoryApi, onUseMemoryApi }: ApiSectionProps): ReactElement {
  return (
    <DevSection title="In-memory API">
      <SwitchRow
        title="Use the in-memory API"
        description="Canned responses in place of the server"
        value={usesMemoryApi}
        onChange={onUseMemoryApi}
      />
      {usesMemoryApi &&
        faults.map(([title, fault]) => (
          <DevAction key={title} title={title} onRun={() => (memoryApi.fault = fault)} />
        ))}
    </DevSection>
  );
}
