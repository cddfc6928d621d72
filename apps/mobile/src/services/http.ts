import {
  Refusal,
  requestPath,
  type Endpoint,
  type RefusalBody,
  type RequestParts,
} from '@seller-console/domain/core';
import { t } from 'i18next';
import { setOnline } from './connectivity';
import { SERVER_ORIGIN } from './server-address';

const TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** No answer came, so a write may or may not have happened. */
export class Unreachable extends Error {
  constructor() {
    super(t('common.unreachable'));
    this.name = 'Unreachable';
  }
}

export interface SendOptions {
  idempotencyKey?: string;
  /** Sent in place of a JSON body. */
  form?: FormData;
  /** The share of `form` that has been sent, from 0 to 1. */
  onProgress?(share: number): void;
}

interface RawAnswer {
  status: number;
  text: string;
}

/** XMLHttpRequest, because fetch reports no upload progress. */
function exchange(endpoint: Endpoint, input: RequestParts & SendOptions, token?: string): Promise<RawAnswer> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open(endpoint.method, SERVER_ORIGIN + requestPath(endpoint, input));
    request.timeout = input.form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
    const json = !input.form && endpoint.method !== 'GET';
    if (token) request.setRequestHeader('authorization', `Bearer ${token}`);
    if (json) request.setRequestHeader('content-type', 'application/json');
    if (input.idempotencyKey) request.setRequestHeader('idempotency-key', input.idempotencyKey);
    if (input.onProgress)
      request.upload.onprogress = ({ loaded, total }) => input.onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = request.ontimeout = () => resolve({ status: 0, text: '' });
    request.send(json ? JSON.stringify(input.body ?? {}) : input.form);
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One request, with no refresh. Gives the parsed JSON, or the text of a file. */
export async function send(
  endpoint: Endpoint,
  input: RequestParts & SendOptions,
  token?: string,
): Promise<unknown> {
  const { status, text } = await exchange(endpoint, input, token);
  const answer = status === 200 && endpoint.produces ? text : parseJson(text);
  // A proxy's or a captive portal's page is no answer of ours.
  const reached = answer !== undefined && ![502, 503, 504].includes(status);
  setOnline(reached);
  if (!reached) throw new Unreachable();
  if (status >= 400) throw new Refusal(status, answer as RefusalBody);
  return answer;
}
