import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components';

export function CommunityMenu(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="text"
        label={t('common:actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t('common:tabs.community')}
        onClose={() => setIsVisible(false)}
        actions={[
          {
            icon: 'documents-outline',
            label: t('submissions.title'),
            onPress: () => navigation.navigate('MySubmissions'),
          },
          {
            icon: 'eye-off-outline',
            label: t('hiddenAuthors.title'),
            onPress: () => navigation.navigate('HiddenAuthors'),
          },
        ]}
      />
    </>
  );
}
