import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/i18n';

import { Button, type ButtonProps } from './Button';
import { useSpeech } from './useSpeech';

interface ReadAloudButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  /** Markdown, with the safety text first. */
  text: string;
  /** The language of `text`, which may differ from the interface's. */
  language: Language;
}

/** Renders nothing when the device has no voice for `language`. */
export function ReadAloudButton({
  text,
  language,
  variant = 'tinted',
  style,
}: ReadAloudButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isAvailable, isSpeaking, startSpeech, stopSpeech } = useSpeech(language);

  if (!isAvailable) return null;
  return (
    <Button
      isCompact
      variant={variant}
      style={style}
      icon={isSpeaking ? 'stop' : 'volume-high-outline'}
      label={t(isSpeaking ? 'readAloud.stop' : 'readAloud.start')}
      onPress={isSpeaking ? stopSpeech : () => void startSpeech(text)}
    />
  );
}
