import {
  Refusal,
  type Endpoint,
  type RequestOf,
  type RequestParts,
  type ResponseOf,
} from '@seller-console/domain/core';
import { reportFailedCall } from './crash-reports';
import { send, type SendOptions } from './http';
import { currentToken } from './tokens';

export type ApiInput<E> = RequestOf<E> & SendOptions;

async function sendSignedIn(endpoint: Endpoint, input: RequestParts & SendOptions): Promise<unknown> {
  const token = await currentToken();
  try {
    return await send(endpoint, input, token);
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 401)) throw error;
    return send(endpoint, input, await currentToken(token));
  }
}

/** Calls the server. Throws a Refusal for its "no", and Unreachable when no answer came. */
export async function api<E extends Endpoint>(endpoint: E, input: ApiInput<E>): Promise<ResponseOf<E>> {
  try {
    return (await (endpoint.access === 'public' ? send : sendSignedIn)(endpoint, input)) as ResponseOf<E>;
  } catch (error) {
    reportFailedCall(endpoint, error instanceof Refusal ? error.status : null);
    throw error;
  }
}
