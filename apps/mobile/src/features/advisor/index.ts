export { AdvisorScreen } from './AdvisorScreen';
export { useThreadSync } from './data/threadHooks';
export { ThreadScreen } from './thread/ThreadScreen';
