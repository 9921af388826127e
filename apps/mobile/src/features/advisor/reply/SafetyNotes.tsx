import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SafetyPanel, styleCitations, Text } from '@/components';
import { fonts } from '@/theme';

/** A short opening such as "Fennel:" or "Do not use:". */
const LEAD_IN_PATTERN = /^[^:.]{2,40}:(?=\s)/;

export function SafetyNotes({ notes }: { notes: string[] }): ReactElement {
  const { t } = useTranslation('advisor');
  return (
    <SafetyPanel isCompact title={t('safety')}>
      {notes.map((note, index) => {
        const leadIn = LEAD_IN_PATTERN.exec(note)?.[0] ?? '';
        return (
          <Text key={index}>
            {leadIn !== '' && <Text style={styles.leadIn}>{leadIn}</Text>}
            {styleCitations(note.slice(leadIn.length))}
          </Text>
        );
      })}
    </SafetyPanel>
  );
}

const styles = StyleSheet.create({ leadIn: { fontFamily: fonts.extraBold } });
