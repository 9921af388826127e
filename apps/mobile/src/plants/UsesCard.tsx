import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps, Card, CitedText, Markdown, Notice, Text } from '@/components';
import { borderWidths, colors, spacing } from '@/theme';

import { SourceLine } from './SourceLine';
import type { Plant } from './types';

type Evidence = Plant['useDetails'][number]['evidence'];

const EVIDENCE_STYLES: Record<Evidence, Omit<BadgeProps, 'label'>> = {
  clinical_data: { tone: 'solid', icon: 'flask' },
  small_studies: { tone: 'brand', icon: 'flask-outline' },
  official_monograph: { tone: 'brand', icon: 'book-outline' },
  traditional: { tone: 'neutral', icon: 'people-outline' },
};

export function UsesCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const isPoisonous = plant.toxicity === 'poisonous';
  return (
    <Card icon="leaf-outline" title={t(isPoisonous ? 'sections.recordedUses' : 'sections.uses')}>
      {plant.useDetails.length === 0 && <Markdown>{plant.uses}</Markdown>}
      {plant.useDetails.map((use, index) => (
        <View key={index} style={[styles.use, index > 0 && styles.divided]}>
          <Text variant="label">{use.title}</Text>
          <Badge label={use.evidenceLabel} {...EVIDENCE_STYLES[use.evidence]} />
          <CitedText sourceNumbers={use.sourceNumbers}>{use.text}</CitedText>
          {use.treatmentNotice ? <Notice severity="warning" message={use.treatmentNotice} /> : null}
        </View>
      ))}
      <SourceLine plant={plant} section="uses" />
    </Card>
  );
}

const styles = StyleSheet.create({
  use: { gap: spacing.sm },
  divided: {
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.hairline,
    borderTopColor: colors.divider,
  },
});
