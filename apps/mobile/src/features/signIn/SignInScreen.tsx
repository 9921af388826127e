import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasErrorCode, isConnectionError } from '@/api';
import {
  Button,
  EmergencyButton,
  FieldError,
  Illustration,
  Notice,
  Screen,
  Text,
  TextField,
} from '@/components';
import { useErrorMessages } from '@/i18n';
import { useIsOnline } from '@/services';
import { useSessionState } from '@/session';
import { sizes, spacing } from '@/theme';

import { LanguageButton } from './LanguageButton';
import { emailFormSchema } from './signInInput';
import { useRequestCode } from './signInMutations';

export function SignInScreen({ passkeySlot }: { passkeySlot?: ReactNode }): ReactElement {
  const { t } = useTranslation('signIn');
  const { getErrorMessage } = useErrorMessages();
  const navigation = useNavigation();
  const hasExpired = useSessionState((state) => state.hasExpired);
  const hasSavedResults = useSessionState((state) => state.account !== null);
  const isScreenTall = useWindowDimensions().height >= sizes.tallScreen;
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  // The form stays usable while offline, because the reported network state can be wrong.
  const isOffline = !useIsOnline() || isConnectionError(requestCode.error);
  const isAddressRefused = hasErrorCode(requestCode.error, 'validation_failed');
  const openCodeScreen = ({ email }: { email: string }) =>
    navigation.navigate('SignInCode', { email });
  const submitEmail = form.handleSubmit((values) =>
    requestCode.mutate(values.email, { onSuccess: () => openCodeScreen(values) }),
  );

  return (
    <Screen
      leading="none"
      headerLeft={<LanguageButton />}
      headerRight={
        <View style={styles.emergency}>
          <EmergencyButton hasLabel />
        </View>
      }
    >
      <View style={styles.introduction}>
        {isScreenTall && <Illustration name="hero" size={hasSavedResults ? 128 : 192} />}
        <Text role="heading" variant="display" color="brand" align="center">
          {t('title')}
        </Text>
        {!hasSavedResults && (
          <Text color="textMedium" align="center">
            {t('subtitle')}
          </Text>
        )}
      </View>
      {isOffline && <Notice severity="offline" title={t('offline')} message={t('offlineHelp')} />}
      {hasExpired && !isOffline && <Notice severity="info" message={t('expired')} />}
      {hasSavedResults && (
        <Button
          variant="tinted"
          icon="library-outline"
          label={t('openSavedResults')}
          onPress={() => navigation.navigate('SavedResults')}
        />
      )}
      {passkeySlot}
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('email')}
            placeholder={t('emailPlaceholder')}
            value={field.value}
            error={fieldState.invalid || isAddressRefused ? t('emailInvalid') : undefined}
            onChangeText={(email) => {
              field.onChange(email);
              if (requestCode.isError) requestCode.reset();
            }}
            onSubmitEditing={() => void submitEmail()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <View style={styles.actions}>
        <Button label={t('sendCode')} isBusy={requestCode.isPending} onPress={submitEmail} />
        {requestCode.isError && !isAddressRefused && (
          <FieldError message={getErrorMessage(requestCode.error)} />
        )}
        {/* Android can destroy the app while the user reads the e-mail. */}
        <Button variant="text" label={t('haveCode')} onPress={form.handleSubmit(openCodeScreen)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emergency: { paddingRight: spacing.sm },
  introduction: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm },
});
