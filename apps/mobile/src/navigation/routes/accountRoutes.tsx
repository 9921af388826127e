import { DeleteAccountScreen, YourDataScreen } from '@/features/account';
import { PasskeysScreen } from '@/features/passkeys';

import { RootStack } from '../rootStack';

export type AccountParamList = {
  Passkeys: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="YourData" component={YourDataScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
