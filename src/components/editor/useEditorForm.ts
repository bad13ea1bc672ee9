import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { TaskForm } from '@/domain/validation';

interface EditorForm extends Pick<UseFormReturn<TaskForm>, 'control' | 'getValues'> {
  applyChanges: (changes: Partial<TaskForm>) => void;
}

export function useEditorForm(): EditorForm {
  const { control, getValues, setValue, clearErrors } = useFormContext<TaskForm>();

  function applyChanges(changes: Partial<TaskForm>): void {
    for (const [name, value] of Object.entries(changes)) {
      const field = name as keyof TaskForm;
      setValue(field, value, { shouldDirty: true });
      clearErrors(field);
    }
  }

  return { control, getValues, applyChanges };
}
