import { createContext } from 'react';

import { useRequiredContext } from '../../src/context/useRequiredContext';

interface DevMenuControls {
  closeMenu: () => void;
  /** Mounts the app again, like a cold start, so that it reads changed storage. */
  restartApp: () => void;
}

export const DevMenuContext = createContext<DevMenuControls | null>(null);

export function useDevMenu(): DevMenuControls {
  return useRequiredContext(DevMenuContext, 'DevMenuContext');
}
