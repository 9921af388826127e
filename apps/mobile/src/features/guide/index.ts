export { useCatalog as useCatalogDownload } from '@/catalog';

export { GuidePlantScreen } from './GuidePlantScreen';
export { MedicineCheckScreen } from './MedicineCheckScreen';
export { PlantGuideList } from './PlantGuideList';
