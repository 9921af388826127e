import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api';
import { Button, Notice, SegmentedControl, Text } from '@/components';
import { useErrorMessages } from '@/i18n';
import { spacing } from '@/theme';

import { ENTRY_TYPES } from '../entry';
import { ConsentField } from './ConsentField';
import type { Draft } from './draft';
import type { DraftStore } from './DraftStore';
import { DraftTextField } from './DraftTextField';
import { LanguageField } from './LanguageField';
import { PhotoField } from './PhotoField';
import { PlantNameField } from './PlantNameField';
import { useDraftForm } from './useDraftForm';
import { useSubmission } from './useSubmission';

interface EntryFormProps {
  store: DraftStore;
  initialDraft: Draft;
  entryId?: string;
  /** False when the last change could not be stored. */
  isStored: boolean;
  onChangeIsStored: (isStored: boolean) => void;
  onSent: () => void;
  /** Keeps Retry in view when the failure notice appears above it. */
  onScrollToEnd: () => void;
}

export function EntryForm(props: EntryFormProps): ReactElement {
  const { store, initialDraft, entryId, isStored, onChangeIsStored, onSent, onScrollToEnd } = props;
  const { t } = useTranslation(['community', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const form = useDraftForm(store, initialDraft, onChangeIsStored);
  const submission = useSubmission(form, store, entryId);
  const { error, isPending } = submission;
  const hasFieldErrors = hasErrorCode(error, 'validation_failed');
  const failureMessage = hasErrorCode(error, 'conflict')
    ? t('submit.conflict')
    : getErrorMessage(error);

  function submitForm(): void {
    // The form focuses its first invalid field, which scrolls into view only if it had no focus.
    Keyboard.dismiss();
    void form.handleSubmit((draft) => submission.mutate(draft, { onSuccess: onSent }))();
  }

  return (
    <FormProvider {...form}>
      <View style={[styles.fields, isPending && styles.locked]}>
        <Controller
          name="type"
          control={form.control}
          render={({ field }) => (
            <SegmentedControl
              options={ENTRY_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <PlantNameField />
        <DraftTextField name="title" />
        <DraftTextField name="uses" multiline />
        <DraftTextField name="preparation" multiline />
        <DraftTextField name="cautions" multiline />
        <LanguageField />
        <PhotoField store={store} sendStatus={submission.status} />
        <ConsentField />
      </View>
      {error && (
        <View onLayout={hasFieldErrors ? undefined : onScrollToEnd}>
          <Notice severity="error" title={t('submit.failed')} message={failureMessage} />
        </View>
      )}
      <Button
        icon={error ? 'refresh' : 'paper-plane-outline'}
        label={error ? t('common:actions.retry') : t('submit.send')}
        isBusy={isPending}
        onPress={submitForm}
      />
      {isStored && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('submit.footnote')}
        </Text>
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gutter },
  locked: { pointerEvents: 'none' },
});
