import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api';
import type { RootStackParamList } from '@/navigation/types';

import type { Draft, QuestionTarget } from '../data/Draft';

/**
 * Returns the function that sends a question, and applies the route's `draft` or `question` once.
 * It sends at zero quota too: the server answers an emergency and refuses the rest.
 */
export function useQuestionSender(
  draft: Draft,
  { threadId, plantName }: QuestionTarget,
  params: RootStackParamList['Thread'],
): (question: string) => void {
  const navigation = useNavigation();
  const hasAppliedParams = useRef(false);

  const sendQuestion = useCallback(
    async (question: string) => {
      Keyboard.dismiss();
      await draft.sendQuestion(question, { threadId, plantName });
      if (hasErrorCode(draft.state.error, 'quota_exceeded') && navigation.isFocused()) {
        navigation.navigate('Plans', { reachedLimit: 'queries' });
      }
    },
    [draft, threadId, plantName, navigation],
  );

  useEffect(() => {
    if (hasAppliedParams.current) return;
    hasAppliedParams.current = true;
    if (params.draft) draft.suggestText(params.draft);
    if (params.question) void sendQuestion(params.question);
  }, [draft, params, sendQuestion]);

  return sendQuestion;
}
