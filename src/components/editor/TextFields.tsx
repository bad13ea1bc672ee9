import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { editorStrings } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { SuggestionChip } from './SuggestionChip';
import { useEditorForm } from './useEditorForm';

/** The title with its date suggestion, and the notes. */
export function TextFields({ isNew }: { isNew: boolean }): ReactNode {
  const colors = useColors();
  const { control } = useEditorForm();
  return (
    <Card style={styles.card}>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <>
            <TextField
              ref={field.ref}
              label={editorStrings.title}
              placeholder={editorStrings.titlePlaceholder}
              variant="heading"
              value={field.value}
              onChangeText={(text) => field.onChange(text.replace(/[\r\n]+/g, ' '))}
              autoFocus={isNew}
              multiline
              scrollEnabled={false}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              style={styles.input}
            />
            <FieldMessage error={fieldState.error?.message} text={field.value} maxLength={MAX_TITLE_LENGTH} />
          </>
        )}
      />
      <SuggestionChip />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState }) => (
          <>
            <TextField
              ref={field.ref}
              label={editorStrings.notes}
              value={field.value}
              onChangeText={field.onChange}
              multiline
              scrollEnabled={false}
              style={styles.input}
            />
            <FieldMessage error={fieldState.error?.message} text={field.value} maxLength={MAX_NOTES_LENGTH} />
          </>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, marginBottom: SPACING.md },
  input: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  divider: { height: 1, marginTop: 6, marginBottom: 2 },
});
