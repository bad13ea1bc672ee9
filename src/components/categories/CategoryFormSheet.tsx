import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SheetTextField } from '@/components/ui/TextField';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { UNCATEGORIZED } from '@/constants/palette';
import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SPACING } from '@/constants/theme';
import { needsOutline, suggestCategoryColor } from '@/domain/colors';
import { createId } from '@/domain/ids';
import { type CategoryForm, colorHexSchema, createCategoryFormSchema } from '@/domain/validation';
import { useCategoryActions } from '@/hooks/useCategoryActions';
import { useColors } from '@/hooks/useColors';
import type { CategoryLabel } from '@/types/todos';

import { SwatchGrid } from './SwatchGrid';

interface Props {
  categories: CategoryLabel[];
  /** Absent for a new category. */
  category?: CategoryLabel;
  onSaved?: (id: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** Holds the form state inside the sheet, because props reach a sheet's content one render late and would drop input. */
function CategoryFields({ categories, category, onSaved, onClose }: Props): ReactNode {
  const colors = useColors();
  const { saveCategory } = useCategoryActions();
  const [id] = useState(() => category?.id ?? createId());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit } = useForm<CategoryForm>({
    defaultValues: { name: category?.name ?? '', colorHex: category?.colorHex ?? suggestCategoryColor(categories) },
    resolver: zodResolver(createCategoryFormSchema(categories, category?.name)),
  });
  const name = useController({ control, name: 'name' });
  const color = useController({ control, name: 'colorHex' });
  const colorHex = colorHexSchema.safeParse(color.field.value).data ?? UNCATEGORIZED.colorHex;
  const borderColor = needsOutline(colorHex, colors.surface) ? colors.secondaryText : colorHex;

  const submitForm = handleSubmit(async (form) => {
    const isSaved = await saveCategory(id, form);
    setHasSaveFailed(!isSaved);
    if (!isSaved) return;
    onSaved?.(id);
    onClose();
  });

  return (
    <>
      <View>
        <View style={[styles.field, styles.nameField, { borderColor }]}>
          <ColorDot colorHex={colorHex} size={12} />
          <SheetTextField
            label={categoryStrings.name}
            value={name.field.value}
            onChangeText={name.field.onChange}
            autoFocus={!category}
            returnKeyType="done"
            style={styles.input}
          />
        </View>
        <FieldMessage
          error={name.fieldState.error?.message}
          text={name.field.value}
          maxLength={MAX_CATEGORY_NAME_LENGTH}
        />
      </View>
      <SwatchGrid value={colorHex} onChange={color.field.onChange} />
      <View>
        <View style={[styles.field, { backgroundColor: colors.controlBackground }]}>
          <Text aria-hidden maxFontSizeMultiplier={1.3}>
            {categoryStrings.customColor}
          </Text>
          <SheetTextField
            label={categoryStrings.customColor}
            placeholder="#RRGGBB"
            value={color.field.value}
            onChangeText={color.field.onChange}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            maxFontSizeMultiplier={1.3}
            style={[styles.input, styles.colorInput]}
          />
        </View>
        <FieldMessage error={color.fieldState.error?.message} />
      </View>
      {hasSaveFailed && <FieldMessage error={commonStrings.formSaveFailed} />}
      <ButtonRow>
        <Button label={commonStrings.cancel} variant="secondary" onPress={onClose} />
        <Button label={commonStrings.save} onPress={() => void submitForm()} />
      </ButtonRow>
    </>
  );
}

export function CategoryFormSheet({ onDelete, ...props }: Props): ReactNode {
  return (
    <Sheet
      title={props.category ? categoryStrings.edit : categoryStrings.create}
      titleAction={
        onDelete && (
          <IconButton label={categoryStrings.delete} icon="trash-can-outline" color="danger" onPress={onDelete} />
        )
      }
      onClose={props.onClose}
    >
      <CategoryFields {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  nameField: { borderWidth: 2 },
  input: { flex: 1 },
  colorInput: { textAlign: 'right' },
});
