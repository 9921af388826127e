export type { Catalog } from './catalogStorage';
export { useCatalog } from './useCatalog';
export { buildSearchIndex, type PlantMatch, searchPlants } from './searchPlants';
