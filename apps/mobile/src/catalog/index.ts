export type { Catalog } from './catalogStorage';
export { useCatalog } from './useCatalog';
