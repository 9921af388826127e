import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Badge, Button, Illustration, Notice, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { useIsSignedIn } from '@/session';
import { spacing } from '@/theme';

import { PhotoTips } from './PhotoTips';
import { ScanNotices } from './ScanNotices';

export function NoPlantResult({ scan }: { scan: Schemas['Scan'] }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useNavigation<RootScreenProps<'PlantResult'>['navigation']>();
  const isSignedIn = useIsSignedIn();

  function openGuide(): void {
    if (isSignedIn) navigation.popTo('Tabs', { screen: 'Library', params: { segment: 'guide' } });
    else navigation.popTo('SavedResults', { segment: 'guide' });
  }

  return (
    <>
      <ScanNotices scan={scan} />
      <View style={styles.summary}>
        <Illustration name="noPlant" />
        <Text role="heading" variant="title" align="center">
          {t('noPlant.title')}
        </Text>
        {scan.photoTip && (
          <Text color="textMedium" align="center">
            {t(`noPlant.causes.${scan.photoTip}`)}
          </Text>
        )}
        <Badge icon="checkmark-circle" label={t('noPlant.noScanUsed')} />
      </View>
      <Notice severity="warning" message={t('noPlant.warning')} />
      <Button
        variant="outlined"
        icon="search"
        label={t('noPlant.searchByName')}
        onPress={openGuide}
      />
      <PhotoTips />
    </>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: spacing.sm } });
