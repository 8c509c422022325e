export { AssistantLink as default } from '../features/assistant';
