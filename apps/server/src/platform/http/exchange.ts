import type { Dispatcher } from 'undici';

export interface Answer {
  status: number;
  body: Buffer;
}

/** One outgoing request and its whole answer. It spares the streams and signals that undici's `request` sets up. */
export function exchange(
  dispatcher: Dispatcher,
  request: Dispatcher.DispatchOptions,
  timeoutMs?: number,
): Promise<Answer> {
  let timer: NodeJS.Timeout | undefined;
  return new Promise<Answer>((resolve, reject) => {
    const chunks: Buffer[] = [];
    let status = 0;
    let late: Error | undefined;
    let abort: ((reason: Error) => void) | undefined;
    if (timeoutMs !== undefined) {
      timer = setTimeout(() => {
        late = new Error(`No answer came within ${timeoutMs} ms`);
        reject(late);
        abort?.(late);
      }, timeoutMs);
    }
    dispatcher.dispatch(request, {
      onConnect: (abortRequest) => (late ? abortRequest(late) : void (abort = abortRequest)),
      onHeaders(statusCode) {
        status = statusCode;
        return true;
      },
      onData(chunk) {
        chunks.push(chunk);
        return true;
      },
      onComplete: () => resolve({ status, body: Buffer.concat(chunks) }),
      onError: reject,
    });
  }).finally(() => clearTimeout(timer));
}
