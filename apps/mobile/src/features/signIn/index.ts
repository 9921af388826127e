export { SignInCodeScreen } from './SignInCodeScreen';
export { SignInScreen } from './SignInScreen';
