import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DraggableCardRow } from '@/components/ui/DraggableCardRow';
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
  /** Receives the lines after the first of a pasted list. */
  onExtraLines: (titles: string[]) => void;
  onRemove: () => void;
}

export function SubtaskField({ hasInitialFocus, onSubmit, onExtraLines, onRemove, ...reorder }: Props): ReactNode {
  const { control } = useEditorForm();
  const { index } = reorder;
  const label = editorStrings.formatSubtask(index + 1);
  return (
    <DraggableCardRow isFirst={index === 0} isLast={false}>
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
                onChangeText={(text) => {
                  const [firstLine, ...extraLines] = text.split(/[\r\n]+/);
                  field.onChange(firstLine);
                  if (extraLines.length > 0) onExtraLines(extraLines);
                }}
                multiline
                scrollEnabled={false}
                autoFocus={hasInitialFocus}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={onSubmit}
                style={styles.input}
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
    </DraggableCardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  field: { flex: 1 },
  input: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
