import { createHash, timingSafeEqual } from 'node:crypto';
import { unauthorized, type Endpoint, type ResponseOf } from '@seller-console/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authorize, type Identify, type Identity } from '../identity';
import type { SellerScope } from '../seller-scope';
import type { SellerTransaction } from '../seller-transaction';
import type { Services } from '../services';
import { Call } from './call';
import { readUpload } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    identity: Identity | null;
  }
}

type Answer<E> = Promise<NoInfer<ResponseOf<E>>>;

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

/** The only way to add a route, so that none can skip access control, validation or the OpenAPI file. */
export class Router {
  readonly endpoints: Endpoint[] = [];
  private readonly marketplaceKey: Buffer;

  constructor(
    private readonly app: FastifyInstance,
    private readonly services: Services,
    private readonly options: { identify: Identify; checkAnswers: boolean },
  ) {
    this.marketplaceKey = digest(services.settings.MARKETPLACE_KEY);
    app.decorateRequest('identity', null);
  }

  read<E extends Endpoint>(endpoint: E, answer: (scope: SellerScope, call: Call<E>) => Answer<E>): void {
    this.handle(endpoint, (call) => answer(call.scope, call));
  }

  write<E extends Endpoint>(endpoint: E, work: (tx: SellerTransaction, call: Call<E>) => Answer<E>): void {
    this.handle(endpoint, (call) => call.write((tx) => work(tx, call)));
  }

  handle<E extends Endpoint>(endpoint: E, answer: (call: Call<E>) => Answer<E>): void {
    this.endpoints.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: (request) => this.admit(endpoint, request),
      handler: async (request, reply) => {
        const upload = endpoint.upload && (await readUpload(request, endpoint.upload));
        const body = upload ? upload.fields : request.body;
        void reply.header('cache-control', 'no-store');
        const result = await answer(
          new Call(endpoint, this.services, request, reply, body, upload?.files ?? []),
        );
        if (this.options.checkAnswers) endpoint.response?.parse(result);
        return result;
      },
    });
  }

  private async admit(endpoint: Endpoint, request: FastifyRequest): Promise<void> {
    if (endpoint.access === 'public') return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (endpoint.access !== 'marketplace') {
      request.identity = authorize(await this.options.identify(token), endpoint);
    } else if (!timingSafeEqual(digest(token), this.marketplaceKey)) {
      throw unauthorized('Send MARKETPLACE_KEY as the bearer token.');
    }
  }
}
