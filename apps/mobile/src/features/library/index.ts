export { LibraryScreen, type LibrarySegment } from './LibraryScreen';
