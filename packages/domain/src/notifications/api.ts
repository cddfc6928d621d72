import * as z from 'zod';
import { endpoint } from '../endpoint';
import { flag, id, idParams, pageQuery, pageSchema, text } from '../fields';
import { notificationKind, notificationSchema } from './notifications';

/** Which kinds raise a push for this user. Every kind is still listed under the bell. */
export const alertPreferences = z.record(notificationKind, z.boolean());
export type AlertPreferences = z.infer<typeof alertPreferences>;

const notificationQuery = pageQuery.extend({ kind: notificationKind.optional(), unread: flag.optional() });
export type NotificationQuery = z.output<typeof notificationQuery>;

const missedAlertsSchema = z.object({
  groups: z.array(z.object({ count: z.number(), latest: notificationSchema })),
  preferences: alertPreferences,
});
export type MissedAlerts = z.infer<typeof missedAlertsSchema>;

const deviceFields = z.object({ pushToken: text(1, 512), platform: text(1, 40) });
export type DeviceFields = z.output<typeof deviceFields>;

export const notificationApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    access: 'member',
    query: notificationQuery,
    response: pageSchema(notificationSchema),
    topics: ['notifications'],
  }),
  missed: endpoint({
    method: 'GET',
    path: '/notifications/missed',
    summary: 'Unread notifications newer than `after`, grouped by kind, with the user’s preferences',
    access: 'member',
    query: z.object({ after: id.optional() }),
    response: missedAlertsSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'member',
    allowSuspended: true,
    params: idParams,
    response: notificationSchema,
    topics: ['notifications'],
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    access: 'member',
    allowSuspended: true,
    response: z.object({ marked: z.number() }),
    topics: ['notifications'],
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notification-preferences',
    summary: 'Which kinds of notification raise a push for the signed-in user',
    access: 'member',
    response: alertPreferences,
    topics: ['seller'],
  }),
  setPreferences: endpoint({
    method: 'PATCH',
    path: '/notification-preferences',
    summary: 'Turn kinds of push on or off',
    access: 'member',
    body: z.partialRecord(notificationKind, z.boolean()),
    response: alertPreferences,
    topics: ['seller'],
  }),
  registerDevice: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Record a device that shows pushes, until its sign-in ends',
    access: 'user',
    body: deviceFields,
    response: deviceFields.extend({ userId: id }),
  }),
};
