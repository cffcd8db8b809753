import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useCardColor } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { TextField } from '@/components/ui/text-field';
import { Typography } from '@/components/ui/typography';
import { RADIUS } from '@/constants/theme';

/** More options than this do not fit a small phone, so the list gets a search field. */
const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface WorkItemOption {
  key: string;
  label: string;
  icon: IconName;
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

interface WorkItemOptionListProps {
  options: readonly WorkItemOption[];
  /** Adds the "New work item" row. It receives the search text when that matches no option. */
  onCreate?: (suggestedName: string | undefined) => void;
}

/** The content of a sheet that lists work items. Give the sheet `isScrollable={false}`. */
export function WorkItemOptionList({ options, onCreate }: WorkItemOptionListProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useCardColor() }];
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <TextField
          label="Search work items"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <Typography color="onSurfaceVariant" isCentered>
          No work item matches “{query}”.
        </Typography>
      ) : (
        // Unlike FlashList, FlatList takes its height from its content, so a short list gives a short sheet.
        <FlatList
          data={matches}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          initialNumToRender={14}
          windowSize={5}
          style={[cardStyle, styles.list]}
          renderItem={({ item }) => (
            <MenuRow
              label={item.label}
              icon={item.icon}
              value={item.value}
              isSelected={item.isSelected}
              variant={item.isSelected ? 'primary' : 'default'}
              trailingIcon={item.isSelected ? 'check' : undefined}
              onPress={() => {
                playHaptic('selection');
                item.onPress();
              }}
            />
          )}
        />
      )}
      {onCreate && (
        <MenuRow
          label="New work item"
          icon="plus"
          variant="primary"
          style={cardStyle}
          onPress={() => onCreate(matches.length === 0 ? query : undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  list: { flexGrow: 0 },
});
