export { PlantResultScreen } from './PlantResultScreen';
