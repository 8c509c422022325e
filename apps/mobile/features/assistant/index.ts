export { AssistantButton } from './AssistantButton';
export { AssistantLink } from './AssistantLink';
