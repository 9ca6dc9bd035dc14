import { useMemo, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { createDevServices, memoryApi, serverTransport } from './devEnvironment';
import { DevMenu } from './menu/DevMenu';

export function DevApp(): ReactElement {
  const [usesMemoryApi, setUsesMemoryApi] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const services = useMemo(
    () => createDevServices(usesMemoryApi ? memoryApi : serverTransport),
    [usesMemoryApi],
  );
  return (
    <>
      <App key={`${launchCount}-${usesMemoryApi}`} services={services} />
      <DevMenu
        usesMemoryApi={usesMemoryApi}
        onUseMemoryApi={setUsesMemoryApi}
        onRestartApp={() => setLaunchCount((count) => count + 1)}
      />
    </>
  );
}
