import { eventApi } from '@seller-console/domain/events';
import type { Area } from '../../platform/area';
import { readFeed } from './feed';

export const eventsArea: Area = {
  routes(router, { pool }) {
    router.handle(eventApi.list, ({ query }) =>
      readFeed(pool, query.cursor ?? query.after ?? 0, query.limit),
    );
  },
};
