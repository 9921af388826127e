import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useOpenUrl } from './useOpenUrl';

export interface NumberedSource {
  number: number;
  citation: string;
  url?: string | null;
}

export function SourceList({ sources }: { sources: readonly NumberedSource[] }): ReactElement {
  return (
    <View>
      {sources.map((source) => (
        <SourceRow key={source.number} {...source} />
      ))}
    </View>
  );
}

function SourceRow({ number, citation, url }: NumberedSource): ReactElement {
  const openUrl = useOpenUrl();
  const content = (
    <>
      <View style={styles.number}>
        <Text variant="badge" color="brand" align="center">
          {number}
        </Text>
      </View>
      <Text variant="bodySmall" color="textMedium" style={styles.citation}>
        {citation}
      </Text>
    </>
  );

  if (!url) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="link"
      label={`${number}. ${citation}`}
      onPress={() => openUrl(url)}
      style={styles.row}
    >
      {content}
      <Icon name="open-outline" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingVertical: 6 },
  number: {
    minWidth: 22,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  citation: { flex: 1 },
});
