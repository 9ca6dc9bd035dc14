export function useMonitoringSync(): void {}
