import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const SEARCH_LABEL = 'Search jobs or customers';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        value={query}
        onChangeText={onChangeQuery}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <RoundButton
          icon="close-circle"
          color="onSurfaceVariant"
          background="none"
          accessibilityLabel="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingLeft: 14,
    borderRadius: RADIUS.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
