import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Card, PhotoStrip, Text, ToxicityBadge } from '@/components';
import { useFormatters } from '@/i18n';
import { PlantName } from '@/plants';
import { colors, spacing } from '@/theme';

/** Has no link to the guide: a guess must not lead to a preparation or a dose. */
export function CandidateCard({ candidate }: { candidate: Schemas['Candidate'] }): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <Card isCompact style={[styles.card, candidate.toxicity === 'poisonous' && styles.poisonous]}>
      <View style={styles.titleRow}>
        <View style={styles.name}>
          <PlantName commonName={candidate.commonName} scientificName={candidate.name} />
        </View>
        <Text variant="heading" color="brand">
          {formatPercent(candidate.confidence)}
        </Text>
      </View>
      <ToxicityBadge toxicity={candidate.toxicity} />
      <PhotoStrip photos={candidate.referencePhotos} />
      {candidate.features ? <Text variant="bodySmall">{candidate.features}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  poisonous: { borderColor: colors.dangerOutline },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
});
