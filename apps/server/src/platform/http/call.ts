import { parseInput, unauthorized, type Endpoint, type Received } from '@seller-console/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { transact, type Transaction } from '../database/transaction';
import type { Identity } from '../identity';
import type { SellerContext, SellerScope } from '../seller-scope';
import { actForSeller, MARKETPLACE_ACTOR, type SellerTransaction } from '../seller-transaction';
import type { Services } from '../services';
import { fingerprintOf, once, readIdempotencyKey, type KeyedRequest } from './idempotency';
import { parseBody, withoutBlanks } from './input';
import type { UploadedFile } from './uploads';

/** One validated, authorized request. It makes at most one transaction, which its Idempotency-Key covers. */
export class Call<E extends Endpoint = Endpoint> {
  readonly params: Received<E, 'params'>;
  readonly query: Received<E, 'query'>;
  readonly body: Received<E, 'body'>;

  constructor(
    private readonly endpoint: E,
    readonly services: Services,
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
    body: unknown,
    readonly files: UploadedFile[],
  ) {
    const { params, query } = endpoint;
    this.params = (params && parseInput(params, request.params)) as Received<E, 'params'>;
    // Only for reads: a write with a bare `?dryRun` is refused, not carried out.
    const asked = endpoint.method === 'GET' ? withoutBlanks(request.query) : request.query;
    this.query = (query && parseInput(query, asked)) as Received<E, 'query'>;
    this.body = (endpoint.body && parseBody(endpoint.body, body)) as Received<E, 'body'>;
  }

  get identity(): Identity {
    if (!this.request.identity) throw unauthorized();
    return this.request.identity;
  }

  /** For reading the signed-in seller's records. */
  get scope(): SellerScope {
    const { seller } = this.identity;
    if (!seller) throw unauthorized();
    return { db: this.services.db, seller };
  }

  /** A transaction on the signed-in seller's records or, for the marketplace, on those of `seller`. */
  write<Answer>(
    work: (tx: SellerTransaction) => Promise<Answer>,
    seller: SellerContext = this.scope.seller,
  ): Promise<Answer> {
    const actor = this.request.identity?.email ?? MARKETPLACE_ACTOR;
    return this.transact((transaction) => actForSeller(this.services, transaction, { seller, actor }, work));
  }

  /** A transaction that belongs to no seller. */
  transact<Answer>(work: (transaction: Transaction) => Promise<Answer>): Promise<Answer> {
    const keyed = this.keyedRequest();
    return transact(this.services.pool, (transaction) =>
      keyed ? once(transaction, keyed, () => work(transaction)) : work(transaction),
    );
  }

  private keyedRequest(): KeyedRequest | null {
    const key =
      this.endpoint.method === 'POST' && readIdempotencyKey(this.request.headers['idempotency-key']);
    if (!key) return null;
    const request = [this.endpoint.path, this.params, this.query, this.body];
    const files = this.files.map((file) => file.bytes);
    return {
      caller: this.request.identity?.userId ?? this.endpoint.access,
      key,
      fingerprint: fingerprintOf(this.services.settings.SIGNING_KEY, request, files),
    };
  }
}
