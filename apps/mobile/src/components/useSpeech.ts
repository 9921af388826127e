import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import * as Speech from 'expo-speech';
import { useCallback, useRef, useState } from 'react';

import type { Language } from '@/i18n';

interface SpeechControls {
  isAvailable: boolean;
  isSpeaking: boolean;
  startSpeech: (markdown: string) => Promise<void>;
  stopSpeech: () => void;
}

/** Splits Markdown into plain lines, because a speech engine limits the length of an utterance. */
function splitIntoUtterances(markdown: string): string[] {
  return markdown
    .replace(/ ?\[\d+(?:, ?\d+)*\]/g, '')
    .replace(/^ *(?:-|#+) +|[*_\\]/gm, '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function useSpeech(language: Language): SpeechControls {
  const [isSpeaking, setIsSpeaking] = useState(false);
  const { data: voices } = useQuery({
    queryKey: ['speechVoices'],
    queryFn: () => Speech.getAvailableVoicesAsync(),
    networkMode: 'always',
  });
  const voice = voices?.find((candidate) => candidate.language.split(/[-_]/)[0] === language);

  // The engine is shared, so a button stops only the speech that it started.
  const activeSpeech = useRef<symbol | null>(null);

  const stopSpeech = useCallback((): void => {
    if (!activeSpeech.current) return;
    activeSpeech.current = null;
    setIsSpeaking(false);
    void Speech.stop();
  }, []);

  // A screen stays mounted under the next one, such as Emergency, which has no Stop button.
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));

  const startSpeech = async (markdown: string): Promise<void> => {
    const speech = Symbol();
    activeSpeech.current = speech;
    setIsSpeaking(true);
    await Speech.stop();
    if (activeSpeech.current !== speech) return;

    // The engine can report the end of a stopped speech after the next one has started.
    const handleSpeechEnd = (): void => {
      if (activeSpeech.current !== speech) return;
      activeSpeech.current = null;
      setIsSpeaking(false);
    };
    const utterances = splitIntoUtterances(markdown);
    utterances.forEach((utterance, index) =>
      Speech.speak(utterance, {
        language: voice?.language,
        onDone: index === utterances.length - 1 ? handleSpeechEnd : undefined,
        onStopped: handleSpeechEnd,
        onError: handleSpeechEnd,
      }),
    );
  };

  return { isAvailable: voice !== undefined, isSpeaking, startSpeech, stopSpeech };
}
