export { AskAdvisorButton } from './AskAdvisorButton';
export { DangerBanner } from './DangerBanner';
export { LeadPhoto } from './LeadPhoto';
export { markIfUnverified } from './localNames';
export { PlantName } from './PlantName';
export { PlantPage } from './PlantPage';
export { PlantPageSkeleton } from './PlantPageSkeleton';
export type { Interaction, Plant } from './types';
export { useOpenGuidePlant } from './useOpenGuidePlant';
