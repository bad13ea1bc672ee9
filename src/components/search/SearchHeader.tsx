import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { commonStrings } from '@/constants/strings/common';
import { searchStrings } from '@/constants/strings/search';
import { SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { SearchField, type SearchFieldProps } from './SearchField';

export function SearchHeader(props: Omit<SearchFieldProps, 'label'>): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton label={commonStrings.back} icon="chevron-left" onPress={goBack} />
      <SearchField label={searchStrings.placeholder} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
