import {isIos} from '../models';
import {EMITTER, refusal} from './parts';

// Android reports "denied" until it has asked.
const STATUS = {unasked: isIos ? -1 : 0, allowed: 1};

export const createNotifications = () => ({
  permission: 'unasked',
  channels: new Set(),
  scheduled: new Map(),
});

export function notifeeModule(state) {
  const getNotificationSettings = async () => ({
    authorizationStatus: STATUS[state.permission],
    ...(isIos ? {ios: {}} : {android: {alarm: 1}}),
  });
  const cancel = async id => state.scheduled.delete(id);
  return {
    ...EMITTER,
    getNotificationSettings,
    requestPermission() {
      state.permission = 'allowed';
      return getNotificationSettings();
    },
    getTriggerNotificationIds: async () => [...state.scheduled.keys()],
    async createTriggerNotification({id, title, body, android}, {timestamp}) {
      // Android would accept it, and then show nothing.
      if (!isIos && !state.channels.has(android.channelId)) {
        throw refusal(`No channel ${android.channelId}`);
      }
      state.scheduled.set(id, {title, body, at: timestamp});
    },
    ...(isIos
      ? {cancelTriggerNotification: cancel}
      : {
          isChannelBlocked: async () => false,
          createChannel: async ({id}) => state.channels.add(id),
          cancelAllNotificationsWithIds: ids => Promise.all(ids.map(cancel)),
        }),
  };
}
