export { DisclaimerScreen } from './DisclaimerScreen';
export { OnboardingScreen } from './OnboardingScreen';
