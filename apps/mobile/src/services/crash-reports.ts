import type { Endpoint } from '@seller-console/domain';
import type { ErrorEvent, Exception } from '@sentry/react-native';

type Sentry = typeof import('@sentry/react-native');

let sentry: Promise<Sentry | undefined> | undefined;

/** An error's message can quote anything, so only its type and its place in the code are kept. */
function withoutMessage({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.lineno !== undefined)
    .map((frame) => ({
      filename: frame.filename?.split('?')[0],
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** Names what may leave the device, so that nothing that the SDK learns to collect slips out. */
function reportable(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, exception, tags } = event;
  const basics = { type, event_id, timestamp, level, platform, release, environment, sdk };
  if (typeof tags?.failedCall === 'string') {
    return { ...basics, message: tags.failedCall, fingerprint: [tags.failedCall] };
  }
  return { ...basics, exception: { values: exception?.values?.map(withoutMessage) } };
}

/** Loads the SDK once `due` resolves; reports made meanwhile wait for it. Failing to load does not stop the app. */
export function startCrashReports(due: Promise<unknown>): void {
  // Expo settles this condition as it builds, so with no DSN the SDK is not even in the bundle.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    sentry = due
      .then(async () => {
        const sdk = await import('@sentry/react-native');
        // The native SDKs send reports of their own, which `beforeSend` never sees.
        sdk.init({ dsn, enableNative: false, maxBreadcrumbs: 0, beforeSend: reportable });
        return sdk;
      })
      .catch(() => undefined);
  }
}

/** For an error that the app caught itself. Sentry sees unhandled ones by itself. */
export function reportCrash(error: unknown): void {
  void sentry?.then((sdk) => sdk?.captureException(error));
}

/** Reports the route's pattern, never its ids or query. `status` is null if no answer came. */
export function reportFailedCall(endpoint: Pick<Endpoint, 'method' | 'path'>, status: number | null): void {
  const failedCall = `${endpoint.method} ${endpoint.path} failed: ${status ?? 'no answer'}`;
  const level = status !== null && status >= 500 ? 'error' : 'warning';
  void sentry?.then((sdk) => sdk?.captureMessage(failedCall, { level, tags: { failedCall } }));
}
