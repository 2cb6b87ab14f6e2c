import type { paths } from '../../src/lib/api-schema.generated';
import type { ErrorBody } from '../../src/lib/apiError';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;
type JsonOf<T> = T extends { content: { 'application/json': infer Body } } ? Body : never;
type BodyOf<Op> = Op extends { requestBody?: infer Body } ? JsonOf<Body> : never;
type ResultOf<Op> = Op extends { responses: infer Responses }
  ? | JsonOf<Responses[keyof Responses & (200 | 201 | 202)]>
    | (204 extends keyof Responses ? void : never)
  : never;

export interface FakeRequest<Body = unknown> {
  method: string;
  /** The route's template, such as `/trains/{tripId}`. */
  path: string;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Body;
  token: string | null;
}

/** Throw it from a handler to answer with an error response. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorBody['code'],
    readonly extras: { body?: object; headers?: Record<string, string> } = {},
  ) {
    super(`status=${status} code=${code}`);
  }
}

interface Route {
  method: string;
  path: string;
  pattern: RegExp;
  handler: (request: FakeRequest<never>) => unknown;
}

/** An in-memory API. It stores data and returns scripted refusals, and repeats no server rule. */
export class FakeApi {
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  private readonly routes: Route[] = [];

  /** Registers a handler. The latest one for a route wins, so a test can override a default. */
  handle<M extends Method, P extends keyof paths>(
    method: M,
    path: P,
    handler: (
      request: FakeRequest<BodyOf<Operation<M, P>>>,
    ) => ResultOf<Operation<M, P>> | Promise<ResultOf<Operation<M, P>>>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, path, pattern, handler });
  }

  refuse(method: Method, path: keyof paths, refusal: Refusal): void {
    this.handle(method, path, () => Promise.reject(refusal));
  }

  getRequests(method: Method, path: keyof paths): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('FakeApi.isReachable is false');
    try {
      const result = await this.dispatch(request);
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, extras } = error;
      return Response.json(
        { code, detail: error.message, ...extras.body },
        { status, headers: extras.headers },
      );
    }
  };

  private async dispatch(request: Request): Promise<unknown> {
    const { pathname, searchParams } = new URL(request.url);
    const method = request.method.toLowerCase();
    const route = this.routes.find(
      (candidate) => candidate.method === method && candidate.pattern.test(pathname),
    );
    if (!route) throw new Refusal(404, 'not_found');

    const text = await request.text();
    const fakeRequest = {
      method,
      path: route.path,
      params: { ...Object.fromEntries(searchParams), ...route.pattern.exec(pathname)?.groups },
      body: (text ? JSON.parse(text) : undefined) as never,
      token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    };
    this.requests.push(fakeRequest);
    return route.handler(fakeRequest);
  }
}
