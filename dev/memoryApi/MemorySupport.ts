import { defineRoute, type MemoryRoute } from './defineRoute';

export class MemorySupport {
  readonly routes: MemoryRoute[] = [
    defineRoute('post', '/support-reports', () => ({ id: '00000000-0000-4000-8000-000000000000' })),
  ];
}
