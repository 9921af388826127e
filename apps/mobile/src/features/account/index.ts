export { AccountScreen } from './AccountScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { YourDataScreen } from './YourDataScreen';
