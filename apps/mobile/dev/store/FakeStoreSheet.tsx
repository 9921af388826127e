import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Button, Card, Text } from '@/components';
import { colors, spacing } from '@/theme';

import type { FakeOutcome } from './FakeStore';

interface Prompt {
  productId: string;
  resolve: (outcome: FakeOutcome) => void;
}

const promptStore = createStore<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export function promptForOutcome(productId: string): Promise<FakeOutcome> {
  return new Promise((resolve) => promptStore.setState({ prompt: { productId, resolve } }));
}

/** Stands in for the store's payment sheet. */
export function FakeStoreSheet(): ReactElement | null {
  const prompt = useStore(promptStore, (state) => state.prompt);
  if (!prompt) return null;

  const answerPrompt = (outcome: FakeOutcome) => {
    promptStore.setState({ prompt: null });
    prompt.resolve(outcome);
  };

  return (
    <Modal transparent onRequestClose={() => answerPrompt('cancel')}>
      <View style={styles.scrim}>
        <Card title="Test store" icon="flask-outline">
          <Text color="textMedium">{`Nothing is charged for ${prompt.productId}.`}</Text>
          <Button label="Pay" onPress={() => answerPrompt('success')} />
          <Button variant="outlined" label="Fail" onPress={() => answerPrompt('failure')} />
          <Button variant="text" label="Cancel" onPress={() => answerPrompt('cancel')} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
});
