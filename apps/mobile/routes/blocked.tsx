export { BlockedScreen as default } from '../features/chats';
