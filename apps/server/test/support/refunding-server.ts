import { afterAll } from 'vitest';
import { startPaymentSandbox } from '../../src/sandbox/payment-service';
import { testServer, type TestServer } from './test-server';

/** A test server whose payment service pays every refund. */
export async function refundingServer(): Promise<TestServer> {
  const sandbox = await startPaymentSandbox();
  afterAll(() => sandbox.close());
  return testServer({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
}
