export { GuidePlantScreen } from './GuidePlantScreen';
export { MedicineCheckScreen } from './MedicineCheckScreen';
export { PlantGuideList } from './PlantGuideList';
