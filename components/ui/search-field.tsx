import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { useCardColor } from './card';
import { Icon } from './icon';
import { RoundButton } from './round-button';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, query, onChangeQuery, style }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const backgroundColor = useCardColor();
  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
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
