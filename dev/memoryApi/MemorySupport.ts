import type { MemoryRoute } from './defineRoute';

export class MemorySupport {
  readonly routes: MemoryRoute[] = [];
}
