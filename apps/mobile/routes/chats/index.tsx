export { ConversationsScreen as default } from '../../features/chats';
