export { ApiError, hasErrorCode, ignoreNotFound, isConnectionError } from './ApiError';
export { type ApiClient, createApiClient } from './createApiClient';
export { createQueryClient } from './createQueryClient';
export { downloadImage, getMediaPath, uploadImage } from './images';
export type { Page, Schemas } from './types';
