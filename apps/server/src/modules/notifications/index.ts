export { countUnreadNotifications } from './centre';
export { alertToDecision, settleDecisionAlert } from './decision-alerts';
export { notify } from './notify';
export { alertToMessage, settleMessageAlert } from './message-alerts';
