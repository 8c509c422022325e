export { useNoticeToasts, useUnreadNoticeCount } from './hooks';
export { InboxScreen } from './InboxScreen';
