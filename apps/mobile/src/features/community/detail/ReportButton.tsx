import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Schemas } from '@/api';
import { Button, FieldError, Notice, OptionTile, Sheet, TextField } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useApi } from '@/session';

import { MAX_REASON_LENGTH } from '../entry';
import { useCommunityMutation } from '../queries';

type Report = Schemas['ReportRequest'];

const REASONS: Report['reason'][] = ['dangerous', 'inaccurate', 'offensive', 'spam', 'other'];

interface ReportButtonProps {
  entryId: string;
  isReported: boolean;
}

export function ReportButton({ entryId, isReported }: ReportButtonProps): ReactElement {
  const { t } = useTranslation(['community', 'errors']);
  const { getErrorMessage } = useErrorMessages();
  const api = useApi();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reason, setReason] = useState<Report['reason']>();
  const [details, setDetails] = useState('');
  const reporting = useCommunityMutation({
    mutationFn: (report: Report) => api.post(`/community/${entryId}/report`, report),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(t('report.thanks')),
  });
  const isTooLong = details.trim().length > MAX_REASON_LENGTH;

  if (isReported || reporting.isSuccess) {
    const title = reporting.isSuccess ? t('report.thanks') : undefined;
    return <Notice severity="success" icon="flag" title={title} message={t('report.sent')} />;
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="flag-outline"
        label={t('report.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('report.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        {REASONS.map((option) => (
          <OptionTile
            key={option}
            label={t(`report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
        <TextField
          multiline
          label={t('report.details')}
          value={details}
          onChangeText={setDetails}
          counterLimit={MAX_REASON_LENGTH}
          error={isTooLong ? t('errors:length.max', { maxLength: MAX_REASON_LENGTH }) : undefined}
        />
        {reporting.isError && <FieldError message={getErrorMessage(reporting.error)} />}
        <Button
          label={t('report.send')}
          isDisabled={!reason || isTooLong}
          isBusy={reporting.isPending}
          onPress={() => reason && reporting.mutate({ reason, details })}
        />
      </Sheet>
    </>
  );
}
