export { NameForm } from './NameForm';
export { BackToMap, SignedIn } from './SignedIn';
export { SignInScreen } from './SignInScreen';
