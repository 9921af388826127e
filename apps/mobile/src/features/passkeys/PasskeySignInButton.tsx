import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { borderWidths, colors, spacing } from '@/theme';

import { PasskeyErrorMessage } from './PasskeyErrorMessage';
import { useIsPasskeySupported, usePasskeySignIn } from './passkeyHooks';

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation('passkeys');
  const signIn = usePasskeySignIn();
  if (!useIsPasskeySupported()) return null;

  return (
    <View style={styles.container}>
      <Button
        variant="outlined"
        icon="finger-print"
        label={t('signIn')}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && <PasskeyErrorMessage error={signIn.error} />}
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="bodySmall" color="textSecondary">
          {t('or')}
        </Text>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: borderWidths.hairline, backgroundColor: colors.chipOutline },
});
