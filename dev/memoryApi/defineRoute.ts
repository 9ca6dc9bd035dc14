import type { Client, ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';

import type { ApiSchemas } from '../../src/domain/apiSchemas';
import type { paths } from '../../src/services/api/schema.generated';

type Method = 'get' | 'post' | 'put' | 'delete';
type JsonBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export interface MemoryRequest<Body = unknown> {
  /** The method and path template, such as `POST /checks`. */
  route: string;
  url: URL;
  deviceId: string | null;
  body: Body;
}

export interface MemoryRoute {
  route: string;
  pattern: RegExp;
  handleRequest: (request: MemoryRequest<never>) => unknown;
}

/** Types a canned handler against the OpenAPI file. A handler that returns nothing answers 204. */
export function defineRoute<
  RouteMethod extends Method,
  Path extends ClientPathsWithMethod<Client<paths>, RouteMethod>,
>(
  method: RouteMethod,
  path: Path,
  handleRequest: (
    request: MemoryRequest<JsonBody<paths[Path][RouteMethod]>>,
  ) => MethodResponse<Client<paths>, RouteMethod, Path> | Response | undefined,
): MemoryRoute {
  const route = `${method.toUpperCase()} ${path}`;
  return { route, pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`), handleRequest };
}

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
  headers?: Record<string, string>,
): Response {
  const body: ApiSchemas['ErrorResponse'] = { code, message: `Canned ${code} response.` };
  return new Response(JSON.stringify(body), { status, headers });
}
