import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/Card';
import { DragHandle, type ReorderProps } from '@/components/ui/DragHandle';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { editorStrings } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';

import { useEditorForm } from './useEditorForm';

interface Props extends ReorderProps {
  hasInitialFocus: boolean;
  onSubmit: () => void;
  onRemove: () => void;
}

export function SubtaskField({ hasInitialFocus, onSubmit, onRemove, ...reorder }: Props): ReactNode {
  const { control } = useEditorForm();
  const { index } = reorder;
  const label = editorStrings.formatSubtask(index + 1);
  return (
    <CardRow isFirst={index === 0} isLast={false}>
      <View style={styles.row}>
        <DragHandle name={label} {...reorder} />
        <Controller
          control={control}
          name={`subtasks.${index}.title`}
          render={({ field, fieldState }) => (
            <View style={styles.field}>
              <TextField
                ref={field.ref}
                label={label}
                placeholder={editorStrings.subtask}
                value={field.value}
                onChangeText={field.onChange}
                autoFocus={hasInitialFocus}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={onSubmit}
              />
              <FieldMessage error={fieldState.error?.message} text={field.value} maxLength={MAX_TITLE_LENGTH} />
            </View>
          )}
        />
        <IconButton
          label={editorStrings.formatRemoveSubtask(index + 1)}
          icon="close"
          color="secondaryText"
          onPress={onRemove}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  field: { flex: 1 },
});
