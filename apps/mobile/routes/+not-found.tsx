export { BackToMap as default } from '../features/account';
