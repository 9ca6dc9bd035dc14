import type { components } from '../services/api/schema.generated';

/** The server's request and response types, generated from server/openapi.json. */
export type ApiSchemas = components['schemas'];
