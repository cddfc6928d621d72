export { MessageBuyerButton } from './MessageBuyerButton';
export { countUnsentReplies } from './stores';
