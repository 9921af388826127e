export { MediaCache } from './MediaCache';
export { MediaProvider, useMediaCache } from './MediaProvider';
export { usePhotoPicker } from './usePhotoPicker';
