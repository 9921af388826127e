import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, IconDisc, Text } from '@/components';
import { useProfile } from '@/session';
import { spacing } from '@/theme';

import { DisplayNameDialog } from './DisplayNameDialog';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const { displayName, email } = useProfile();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <IconDisc icon="person" size={48} />
      <View style={styles.texts}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {email}
        </Text>
      </View>
      <IconButton icon="create-outline" label={t('name.edit')} onPress={() => setIsEditing(true)} />
      {isEditing && <DisplayNameDialog onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg, paddingEnd: spacing.xs },
  texts: { flex: 1 },
});
