import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, Sheet } from '@/components';
import { useAccount, useSessionState } from '@/session';

import { AddPasskeyButton } from './AddPasskeyButton';
import { useIsPasskeySupported } from './passkeyHooks';
import { PasskeyIntroduction } from './PasskeyIntroduction';

const ANSWER_KEY = 'hasAnsweredPasskeyOffer';
const ANSWER_FORMAT = { version: 1, schema: z.boolean() };

/** Offers a passkey after a sign-in by code, until the account has answered on this phone. */
export function PasskeyOffer(): ReactElement {
  const { t } = useTranslation('passkeys');
  const { storage } = useAccount();
  const isSupported = useIsPasskeySupported();
  const hasUsedCode = useSessionState((state) => state.signInMethod === 'code');
  const [isClosed, setIsClosed] = useState(false);
  const storedAnswer = useQuery({
    queryKey: [ANSWER_KEY],
    queryFn: () => storage.readValue(ANSWER_KEY, ANSWER_FORMAT),
    enabled: isSupported && hasUsedCode,
  });

  function closeOffer(): void {
    setIsClosed(true);
    // After a failed write, the next sign-in by code offers a passkey again.
    storage.writeValue(ANSWER_KEY, ANSWER_FORMAT, true).catch(() => {});
  }

  return (
    <Sheet
      isVisible={storedAnswer.data === null && !isClosed}
      title={t('offer.title')}
      onClose={closeOffer}
    >
      <PasskeyIntroduction />
      <AddPasskeyButton onAdded={closeOffer} />
      <Button variant="text" label={t('offer.decline')} onPress={closeOffer} />
    </Sheet>
  );
}
