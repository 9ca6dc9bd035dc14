import type { MemoryRoute } from './defineRoute';

export class MemoryEntitlements {
  readonly routes: MemoryRoute[] = [];
}
