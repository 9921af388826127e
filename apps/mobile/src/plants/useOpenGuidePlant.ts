import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a page, so that Back returns from one guide page to the previous one. */
export function useOpenGuidePlant(): (plantId: string) => void {
  const navigation = useNavigation();
  return (plantId) => navigation.dispatch(StackActions.push('GuidePlant', { plantId }));
}
