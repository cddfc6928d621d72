import { Refusal, requestPath } from '@seller-console/domain';
import type { Endpoint, RefusalBody, RequestOf, RequestParts, ResponseOf } from '@seller-console/domain';
import { Agent, FormData } from 'undici';
import { exchange } from '../platform/http/exchange';

export interface CallOptions {
  idempotencyKey?: string;
  files?: { name: string; bytes: Uint8Array }[];
}

/** Gives the parsed JSON, or the bytes of a file. Throws a Refusal for any status but 200. */
export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E> & CallOptions,
) => Promise<ResponseOf<E>>;

const dispatcher = new Agent({ connections: 64 });

function multipartBody(files: NonNullable<CallOptions['files']>, fields: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, String(value));
  for (const { name, bytes } of files) form.append('file', new Blob([bytes]), name);
  return form;
}

/** The API as other programs see it. The demo, the replay, the benchmarks and the tests all go through it. */
export function apiClient(origin: string, token?: string | (() => Promise<string>)): ApiClient {
  return async <E extends Endpoint>(endpoint: E, input: RequestParts & CallOptions) => {
    const json = !input.files && endpoint.method !== 'GET';
    const bearer = typeof token === 'function' ? await token() : token;
    const { status, body } = await exchange(dispatcher, {
      origin,
      path: requestPath(endpoint, input),
      method: endpoint.method,
      headers: {
        authorization: bearer && `Bearer ${bearer}`,
        'content-type': json ? 'application/json' : undefined,
        'idempotency-key': input.idempotencyKey,
      },
      body: json ? JSON.stringify(input.body ?? {}) : input.files && multipartBody(input.files, input.body),
    });
    if (status !== 200) throw new Refusal(status, JSON.parse(body.toString()) as RefusalBody);
    return (endpoint.response ? JSON.parse(body.toString()) : body) as ResponseOf<E>;
  };
}
