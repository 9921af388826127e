import { PlansScreen, type ReachedLimit } from '@/features/plans';

import { RootStack } from '../rootStack';

export type PlansParamList = {
  Plans: { reachedLimit?: ReachedLimit } | undefined;
};

export const plansScreens = <RootStack.Screen name="Plans" component={PlansScreen} />;
