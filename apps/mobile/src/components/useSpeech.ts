import { useQuery } from '@tanstack/react-query';
import * as Speech from 'expo-speech';
import { useEffect, useRef, useState } from 'react';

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

  // The engine is shared: unmounting must not stop speech that another button started.
  const ownsEngine = useRef(false);
  useEffect(
    () => () => {
      if (ownsEngine.current) void Speech.stop();
    },
    [],
  );

  const handleSpeechEnd = (): void => {
    ownsEngine.current = false;
    setIsSpeaking(false);
  };

  const stopSpeech = (): void => {
    handleSpeechEnd();
    void Speech.stop();
  };

  const startSpeech = async (markdown: string): Promise<void> => {
    await Speech.stop();
    ownsEngine.current = true;
    setIsSpeaking(true);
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
