import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, MediaImage, Text, ToxicityBadge } from '@/components';
import { useFormatters } from '@/i18n';
import { getScanPhotoPath, type ScanSummary } from '@/scans';

import { rowStyles } from './rowStyles';

interface ScanRowProps {
  summary: ScanSummary;
  /** The guide on the phone lists the plant as poisonous, which it may not have at the scan. */
  isListedAsPoisonous: boolean;
}

export const ScanRow = memo(function ScanRow({
  summary,
  isListedAsPoisonous,
}: ScanRowProps): ReactElement {
  const { t } = useTranslation('library');
  const { formatDate, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const date = formatDate(new Date(summary.createdAt));
  const danger = isListedAsPoisonous ? 'poisonous' : summary.danger;

  return (
    <Card
      isCompact
      style={rowStyles.row}
      onPress={() => navigation.navigate('PlantResult', { scanId: summary.id })}
    >
      <MediaImage path={getScanPhotoPath(summary, 'thumbnail')} style={rowStyles.photo} />
      <View style={rowStyles.texts}>
        <ScanNames summary={summary} />
        <Text variant="caption" color="textSecondary">
          {summary.status === 'identified'
            ? t('row.dateAndMatch', { date, percent: formatPercent(summary.confidence) })
            : date}
        </Text>
        {danger && (
          <View style={rowStyles.badge}>
            {danger === 'poisonous' ? (
              <ToxicityBadge toxicity="poisonous" />
            ) : (
              <Badge tone="danger" icon="warning" label={t('row.possiblyPoisonous')} />
            )}
          </View>
        )}
      </View>
    </Card>
  );
});

/** Only an identified scan has a plant's name as its title, so a guess never reads as an answer. */
function ScanNames({ summary }: { summary: ScanSummary }): ReactElement {
  const { t } = useTranslation('library');
  const { status, commonName, scientificName, candidateNames } = summary;
  const isIdentified = status === 'identified';
  return (
    <>
      <Text variant="label" color={isIdentified ? 'text' : 'warning'} numberOfLines={2}>
        {isIdentified ? commonName : t(`row.${status}.title`)}
      </Text>
      <Text variant="bodySmall" color="textMedium" isItalic={isIdentified} numberOfLines={2}>
        {isIdentified
          ? scientificName
          : t(`row.${status}.text`, { names: candidateNames.join(', ') })}
      </Text>
    </>
  );
}
