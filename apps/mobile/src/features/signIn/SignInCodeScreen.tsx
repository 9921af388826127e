import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmergencyButton,
  FieldError,
  IconDisc,
  Screen,
  Text,
  TextField,
  useToast,
} from '@/components';
import { useErrorMessages } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { spacing, typography } from '@/theme';

import { CODE_LENGTH, extractCode } from './signInInput';
import { useRequestCode, useVerifyCode } from './signInMutations';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function changeCode(text: string): void {
    const newCode = extractCode(text);
    // Each request uses one of the code's five attempts.
    if (newCode === code || verifyCode.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode.mutate(newCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        changeCode('');
        restartCountdown();
        showToast(t('code.resent'));
      },
    });
  }

  return (
    <Screen title={t('code.title')} headerRight={<EmergencyButton />}>
      <View style={styles.introduction}>
        <IconDisc icon="mail-outline" size={56} />
        <Text color="textMedium" align="center">
          {t('code.sentTo')}
        </Text>
        <Text variant="label" align="center" style={styles.email}>
          {email}
        </Text>
      </View>
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={verifyCode.isError ? getErrorMessage(verifyCode.error) : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <View style={styles.actions}>
        <Button
          label={t('code.submit')}
          isBusy={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode.mutate(code)}
        />
        {secondsLeft > 0 ? (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.countdown}>
            {t('code.resendIn', { seconds: secondsLeft })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('code.resend')}
            isBusy={requestCode.isPending}
            onPress={resendCode}
          />
        )}
        {requestCode.isError && <FieldError message={getErrorMessage(requestCode.error)} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs },
  email: { maxWidth: '100%' },
  code: { ...typography.title, letterSpacing: spacing.md, textAlign: 'center' },
  actions: { gap: spacing.sm },
  countdown: { paddingVertical: spacing.lg },
});
