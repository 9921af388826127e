import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/session';

/** Returns the function that opens the form, or Plans for a member on Trial. */
export function useOpenSubmit(): () => void {
  const navigation = useNavigation();
  const isTrial = useProfile().planState.plan === 'trial';
  return () =>
    isTrial
      ? navigation.navigate('Plans', { reachedLimit: 'submissions' })
      : navigation.navigate('Submit');
}
