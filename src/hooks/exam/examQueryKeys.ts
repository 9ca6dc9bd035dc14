export const examQueryKeys = {
  statistics: ['exam', 'statistics'],
  unfinishedMock: ['exam', 'unfinishedMock'],
  openedMock: ['exam', 'openedMock'],
  mockResults: ['exam', 'mockResults'],
} as const;
