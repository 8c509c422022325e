export { ThreadScreen as default } from '../../features/chats';
