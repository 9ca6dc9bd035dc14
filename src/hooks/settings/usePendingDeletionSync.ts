export function usePendingDeletionSync(): void {}
