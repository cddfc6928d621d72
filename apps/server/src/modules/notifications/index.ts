export { countUnreadNotifications } from './centre';
export { notify } from './notify';
export { alertToMessage, settleMessageAlert } from './message-alerts';
