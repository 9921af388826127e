export { PasskeyOffer } from './PasskeyOffer';
export { PasskeySignInButton } from './PasskeySignInButton';
export { PasskeysScreen } from './PasskeysScreen';
