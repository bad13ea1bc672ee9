import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardRow } from '@/components/ui/Card';
import { DRAGGABLE_LIST_PROPS } from '@/components/ui/DraggableCardRow';
import { Icon } from '@/components/ui/Icon';
import { useScrollPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { editorStrings } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { createId } from '@/domain/ids';

import { SubtaskField } from './SubtaskField';
import { useEditorForm } from './useEditorForm';

/** The Editor's one scrolling list: `children` are its header, and the sub-tasks are its draggable rows. */
export function SubtaskFieldList({ children }: { children: ReactNode }): ReactNode {
  const { control, getValues } = useEditorForm();
  const { fields, insert, move, remove } = useFieldArray({ control, name: 'subtasks', keyName: 'fieldKey' });
  const [addedId, setAddedId] = useState<string>();
  const insets = useSafeAreaInsets();
  const scrollPadding = useScrollPadding();

  function insertSubtasks(index: number, titles = ['']): void {
    const subtasks = titles.map((title) => ({ id: createId(), title }));
    setAddedId(subtasks.at(-1)?.id);
    insert(index, subtasks, { shouldFocus: false });
  }

  function moveSubtask(fromIndex: number, toIndex: number): void {
    // The list remounts the rows that move, which would focus the last added one again.
    setAddedId(undefined);
    move(fromIndex, toIndex);
  }

  function submitSubtask(index: number): void {
    if (getValues(`subtasks.${index}.title`).trim() === '') Keyboard.dismiss();
    else insertSubtasks(index + 1);
  }

  return (
    // iOS scrolls the focused field above the keyboard through the list's insets. Android does so when the list shrinks.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.container}
    >
      <ReorderableList
        data={fields}
        keyExtractor={(field) => field.id}
        onReorder={({ from, to }) => moveSubtask(from, to)}
        {...DRAGGABLE_LIST_PROPS}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={scrollPadding}
        renderItem={({ item, index }) => (
          <SubtaskField
            index={index}
            rowCount={fields.length}
            hasInitialFocus={item.id === addedId}
            onMove={moveSubtask}
            onSubmit={() => submitSubtask(index)}
            onExtraLines={(titles) => insertSubtasks(index + 1, titles)}
            onRemove={() => remove(index)}
          />
        )}
        ListHeaderComponent={
          <>
            {children}
            <SectionHeader title={editorStrings.subtasks} />
          </>
        }
        ListFooterComponent={
          <CardRow isFirst={fields.length === 0} isLast>
            <Touchable
              label={editorStrings.addSubtask}
              onPress={() => insertSubtasks(fields.length)}
              style={styles.add}
            >
              <Icon name="plus" color="primary" />
              <Text variant="control" color="primary">
                {editorStrings.addSubtask}
              </Text>
            </Touchable>
          </CardRow>
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  add: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 52, paddingHorizontal: SPACING.lg },
});
