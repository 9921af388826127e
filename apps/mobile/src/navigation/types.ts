import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/accountRoutes';
import type { AdvisorParamList } from './routes/advisorRoutes';
import type { CommunityParamList } from './routes/communityRoutes';
import type { PlansParamList } from './routes/plansRoutes';

export type LibraryParams = { segment?: 'scans' | 'guide' } | undefined;

export type TabParamList = {
  Scan: undefined;
  Advisor: undefined;
  Library: LibraryParams;
  Community: undefined;
  Account: undefined;
};

type CoreParamList = {
  Onboarding: undefined;
  Disclaimer: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  /** The Library without the tab bar, for a signed-out user whose results are readable. */
  SavedResults: LibraryParams;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlantResult: { scanId: string };
  GuidePlant: { plantId: string };
  MedicineCheck: { plantId: string };
  Emergency: undefined;
};

export type RootStackParamList = CoreParamList &
  AccountParamList &
  AdvisorParamList &
  CommunityParamList &
  PlansParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
