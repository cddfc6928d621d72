import type { Db } from './database/connection';
import type { Router } from './http/router';
import type { Job } from './jobs';
import type { LiveSocket } from './live';
import type { Services } from './services';

/** What an area of the product plugs into the server. */
export interface Area {
  routes(router: Router, services: Services): void;
  onSocket?(socket: LiveSocket, services: Services): void;
  jobs?: Job[];
  /** Recomputes the area's stored figures from their sources, for all sellers, and describes each difference. */
  audit?(db: Db): Promise<string[]>;
}
