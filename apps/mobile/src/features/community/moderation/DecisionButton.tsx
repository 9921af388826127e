import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, ConfirmDialog, Notice, TextField } from '@/components';
import { useErrorMessages } from '@/i18n';

import { type Entry, isPoisonous, MAX_REASON_LENGTH } from '../entry';
import { type DecisionAction, isOutdatedError, useDecision } from './useDecision';

interface DecisionButtonProps extends Pick<ButtonProps, 'isDisabled' | 'style'> {
  entry: Entry;
  action: DecisionAction;
}

/** The dialog names the entry, because a live update can move another card under the finger. */
export function DecisionButton(props: DecisionButtonProps): ReactElement {
  const { entry, action, ...buttonProps } = props;
  const { t } = useTranslation(['moderation', 'errors']);
  const { getErrorMessage } = useErrorMessages();
  const decision = useDecision(entry, action);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState<string>();
  const isRefusal = action !== 'approve';

  function sendDecision(): void {
    const { length } = reason.trim();
    if (isRefusal && length === 0) return setReasonError(t('reason.required'));
    if (length > MAX_REASON_LENGTH) {
      return setReasonError(t('errors:length.max', { maxLength: MAX_REASON_LENGTH }));
    }
    decision.mutate(isRefusal ? { reason } : {}, {
      onSettled: (_, error) => setIsDialogVisible(error !== null && !isOutdatedError(error)),
    });
  }

  return (
    <>
      <Button
        variant={isRefusal ? 'dangerOutlined' : 'filled'}
        label={t(`${action}.label`)}
        onPress={() => {
          decision.reset();
          setIsDialogVisible(true);
        }}
        {...buttonProps}
      />
      <ConfirmDialog
        isDestructive={isRefusal}
        isVisible={isDialogVisible}
        title={t(`${action}.title`)}
        message={t('quotedTitle', { title: entry.title })}
        confirmLabel={t(`${action}.confirm`)}
        isBusy={decision.isPending}
        error={decision.isError ? getErrorMessage(decision.error) : undefined}
        onConfirm={sendDecision}
        onCancel={() => setIsDialogVisible(false)}
      >
        {!isRefusal && isPoisonous(entry) && (
          <Notice severity="urgent" icon="skull" message={t('approve.poisonous')} />
        )}
        {isRefusal && (
          <TextField
            multiline
            label={t('reason.label')}
            hint={t('reason.hint')}
            value={reason}
            counterLimit={MAX_REASON_LENGTH}
            error={reasonError}
            onChangeText={(text) => {
              setReason(text);
              setReasonError(undefined);
            }}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
