import type { MemoryRoute } from './defineRoute';

export class MemoryChecks {
  readonly routes: MemoryRoute[] = [];
}
