export { PushService, type Arrival } from './push-service';
export type { AlertTarget, PushPermission } from './types';
