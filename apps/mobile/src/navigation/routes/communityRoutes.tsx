import type { Schemas } from '@/api';
import {
  EntryScreen,
  HiddenAuthorsScreen,
  ModerationQueueScreen,
  MySubmissionsScreen,
  SubmitScreen,
} from '@/features/community';

import { RootStack } from '../rootStack';

export type CommunityParamList = {
  Entry: { entryId: string };
  /** With `entry`, the form edits that entry. */
  Submit: { entry: Schemas['Entry'] } | undefined;
  MySubmissions: undefined;
  HiddenAuthors: undefined;
  ModerationQueue: undefined;
};

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Entry" component={EntryScreen} />
    <RootStack.Screen name="Submit" component={SubmitScreen} />
    <RootStack.Screen name="MySubmissions" component={MySubmissionsScreen} />
    <RootStack.Screen name="HiddenAuthors" component={HiddenAuthorsScreen} />
    <RootStack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
  </RootStack.Group>
);
