import { notificationApi } from '@seller-console/domain/notifications';
import type { Area } from '../../platform/area';
import { groupUnread, listNotifications, markAllRead, markRead } from './centre';
import { registerDevice } from './devices';
import { changePreferences, readPreferences } from './preferences';
import { pruneNotifications } from './pruning';

export const notificationsArea: Area = {
  routes(router) {
    router.read(notificationApi.list, (scope, { query }) => listNotifications(scope, query));
    router.read(notificationApi.missed, async (scope, { query, identity }) => {
      const [groups, preferences] = await Promise.all([
        groupUnread(scope, query.after),
        readPreferences(scope.db, identity.userId),
      ]);
      return { groups, preferences };
    });
    router.write(notificationApi.markRead, (tx, { params }) => markRead(tx, params.id));
    router.write(notificationApi.markAllRead, markAllRead);

    router.read(notificationApi.preferences, ({ db }, { identity }) => readPreferences(db, identity.userId));
    router.write(notificationApi.setPreferences, (tx, { identity, body }) =>
      changePreferences(tx, identity.userId, body),
    );
    router.handle(notificationApi.registerDevice, (call) =>
      call.transact(({ db }) => registerDevice(db, call.identity, call.body)),
    );
  },
  jobs: [pruneNotifications],
};
