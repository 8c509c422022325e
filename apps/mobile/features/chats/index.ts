export { BlockedScreen } from './BlockedScreen';
export { ConversationsScreen } from './ConversationsScreen';
export { useOpenConversation, useUnreadMessageCount } from './hooks';
export { ThreadScreen } from './ThreadScreen';
