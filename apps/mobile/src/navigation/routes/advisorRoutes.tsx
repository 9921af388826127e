import { ThreadScreen } from '@/features/advisor';

import { RootStack } from '../rootStack';

export type AdvisorParamList = {
  /** Without `threadId` the thread is new: `draft` fills its input, `question` is sent at once. */
  Thread: { threadId?: string; plantName?: string; draft?: string; question?: string };
};

export const advisorScreens = <RootStack.Screen name="Thread" component={ThreadScreen} />;
