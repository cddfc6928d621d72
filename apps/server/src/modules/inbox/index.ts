export { countUnread } from './counts';
