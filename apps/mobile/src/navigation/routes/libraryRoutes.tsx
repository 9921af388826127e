import type { ReactElement } from 'react';

import { GuidePlantScreen, MedicineCheckScreen, PlantGuideList } from '@/features/guide';
import { LibraryScreen } from '@/features/library';
import { PlantResultScreen } from '@/features/plant';

import { RootStack } from '../rootStack';
import type { LibraryParams } from '../types';

interface LibraryRouteProps {
  route: { name: 'Library' | 'SavedResults'; params?: LibraryParams };
  navigation: { setParams(params: NonNullable<LibraryParams>): void };
}

export function LibraryRoute({ route, navigation }: LibraryRouteProps): ReactElement {
  return (
    <LibraryScreen
      isTab={route.name === 'Library'}
      segment={route.params?.segment ?? 'scans'}
      onChangeSegment={(segment) => navigation.setParams({ segment })}
      guide={<PlantGuideList />}
    />
  );
}

/** These screens read only from the phone, so they need an account but no session. */
export const plantScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PlantResult" component={PlantResultScreen} />
    <RootStack.Screen name="GuidePlant" component={GuidePlantScreen} />
    <RootStack.Screen name="MedicineCheck" component={MedicineCheckScreen} />
  </RootStack.Group>
);
