import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components';
import { MAX_QUEUED_SCANS } from '@/scans';

import type { CaptureProblem } from './usePhotoCapture';

interface CaptureProblemSheetProps {
  problem: CaptureProblem | null;
  onClose: () => void;
}

export function CaptureProblemSheet(props: CaptureProblemSheetProps): ReactElement | null {
  const { problem, onClose } = props;
  const { t } = useTranslation('scanner');
  if (!problem) return null;
  return (
    <Sheet isVisible title={t(`problems.${problem}.title`)} onClose={onClose}>
      <Text color="textMedium">{t(`problems.${problem}.text`, { limit: MAX_QUEUED_SCANS })}</Text>
      <Button label={t('problems.dismiss')} onPress={onClose} />
    </Sheet>
  );
}
