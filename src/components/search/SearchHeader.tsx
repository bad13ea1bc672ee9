import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { searchStrings } from '@/constants/strings/search';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useGoBack } from '@/hooks/useGoBack';

export function SearchHeader({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactNode {
  const colors = useColors();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton label={commonStrings.back} icon="chevron-left" onPress={goBack} />
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <Icon name="magnify" size={22} color="secondaryText" />
        <TextField
          role="searchbox"
          label={searchStrings.placeholder}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_TITLE_LENGTH}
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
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
