import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { commonStrings } from '@/constants/strings/common';
import { editorStrings } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import type { EditorOrigin } from '@/domain/saveDestination';
import { type TaskForm, taskFormSchema } from '@/domain/validation';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveTask } from '@/hooks/useSaveTask';

import { DiscardGuard } from './DiscardGuard';
import { PickerFields } from './PickerFields';
import { RepeatFields } from './RepeatFields';
import { SubtaskFieldList } from './SubtaskFieldList';
import { TextFields } from './TextFields';

interface Props {
  taskId: string;
  /** Read once: later changes to the stored task do not alter the form. */
  initialValues: TaskForm;
  /** Present for a new to-do. */
  origin?: EditorOrigin;
}

export function TaskEditor({ taskId, initialValues, origin }: Props): ReactNode {
  const [initial] = useState(initialValues);
  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'failed' | 'saved'>('unsaved');
  const form = useForm<TaskForm>({ defaultValues: initial, resolver: zodResolver(taskFormSchema) });
  const { isDirty } = useFormState({ control: form.control });
  const saveTask = useSaveTask(taskId, origin);
  const goBack = useGoBack();
  const closeEditor = useEffectEvent(goBack);

  // Closing follows the render that disables DiscardGuard, and happens once after a double tap on Save.
  useEffect(() => {
    if (saveStatus === 'saved') closeEditor();
  }, [saveStatus]);

  const submitForm = form.handleSubmit(async (submitted) => {
    setSaveStatus((await saveTask({ initial, submitted })) ? 'saved' : 'failed');
  });

  return (
    <FormProvider {...form}>
      <Screen>
        <StackHeader isModal title={origin ? editorStrings.newTitle : editorStrings.editTitle}>
          <Button label={commonStrings.save} shape="pill" onPress={() => void submitForm()} />
        </StackHeader>
        {saveStatus === 'failed' && (
          <View style={styles.failure}>
            <FieldMessage error={commonStrings.formSaveFailed} />
          </View>
        )}
        <SubtaskFieldList>
          <TextFields isNew={origin !== undefined} />
          <PickerFields />
          <RepeatFields initial={initial} />
        </SubtaskFieldList>
        <DiscardGuard isEnabled={isDirty && saveStatus !== 'saved'} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
