import { afterAll } from 'vitest';
import { startPaymentSandbox } from '../../src/sandbox/payment-service';

/** Call at the top of a test file: a payment sandbox, and the settings that point a server at it. */
export async function sandboxSettings() {
  const sandbox = await startPaymentSandbox();
  afterAll(() => sandbox.close());
  return { sandbox, environment: { PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key } };
}
