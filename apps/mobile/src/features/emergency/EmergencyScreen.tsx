import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BulletList,
  Card,
  formatCitations,
  Notice,
  SafetyPanel,
  Screen,
  SourceList,
  Text,
} from '@/components';

import { CallButton } from './CallButton';
import { CountryPicker } from './CountryPicker';
import { AMBULANCE_NUMBERS, POISON_CENTRES } from './emergencyNumbers';
import { DANGER_SIGNS, FIRST_AID_TOPICS, GUIDANCE_SOURCES, type GuidanceTopic } from './guidance';
import { useCountry } from './useCountry';

/** Everything here is bundled: the screen needs no account, connection or quota. */
export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation(['emergency', 'common']);
  const { country, selectCountry } = useCountry();
  const ambulanceNumber = country && AMBULANCE_NUMBERS[country];
  const poisonCentre = country && POISON_CENTRES[country];
  const sources = poisonCentre
    ? [...GUIDANCE_SOURCES, { ...poisonCentre, number: GUIDANCE_SOURCES.length + 1 }]
    : GUIDANCE_SOURCES;

  return (
    <Screen title={t('common:emergency')}>
      <View>
        <Text role="heading" variant="title" color="danger">
          {t('heading')}
        </Text>
        <Text>{t('introduction')}</Text>
      </View>
      {ambulanceNumber ? (
        <CallButton label={t('call.ambulance')} phoneNumber={ambulanceNumber} />
      ) : null}
      {poisonCentre && (
        <CallButton label={t('call.poisonCentre')} phoneNumber={poisonCentre.phoneNumber} />
      )}
      {ambulanceNumber ? (
        <Text variant="bodySmall" color="textMedium">
          {t('call.noAnswer')}
        </Text>
      ) : (
        <Notice
          severity="urgent"
          icon="business"
          title={t('facility.title')}
          message={t(country ? 'facility.noNumber' : 'facility.noCountry')}
        />
      )}
      <CountryPicker country={country} onSelect={selectCountry} />
      <SafetyPanel title={t('topics.dangerSigns')}>
        <StepList steps={DANGER_SIGNS} isWarning />
      </SafetyPanel>
      {FIRST_AID_TOPICS.map(({ title, icon, steps }) => (
        <Card key={title} icon={icon} title={t(`topics.${title}`)}>
          <StepList steps={steps} />
        </Card>
      ))}
      <Card icon="library-outline" title={t('common:sources.title')}>
        <SourceList sources={sources} />
        <Text variant="caption" color="textSecondary">
          {t('reviewStatus')}
        </Text>
      </Card>
    </Screen>
  );
}

function StepList({
  steps,
  isWarning = false,
}: {
  steps: GuidanceTopic['steps'];
  isWarning?: boolean;
}): ReactElement[] {
  const { t } = useTranslation('emergency');
  const stepIcon = isWarning ? 'alert-circle' : 'checkmark-circle';
  return steps.map(({ key, sourceNumber, isProhibition }) => (
    <BulletList
      key={key}
      icon={isProhibition ? 'close-circle' : stepIcon}
      color={isProhibition || isWarning ? 'danger' : 'brand'}
      items={[`${t(`steps.${key}`)} ${formatCitations([sourceNumber])}`]}
    />
  ));
}
