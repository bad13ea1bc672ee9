import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { searchStrings } from '@/constants/strings/search';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export interface SearchFieldProps {
  label: string;
  query: string;
  hasInitialFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, hasInitialFocus, onChange }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" size={22} color="secondaryText" />
      <TextField
        role="searchbox"
        label={label}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={hasInitialFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={searchStrings.clear}
          icon="close-circle"
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  input: { flex: 1 },
});
