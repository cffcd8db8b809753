import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useCardColor } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { SearchField } from '@/components/ui/search-field';
import { Typography } from '@/components/ui/typography';
import { RADIUS, SPACING } from '@/constants/theme';
import { filterByLabel } from '@/lib/work-items/work-item-names';

/** More work items than this do not fit a phone, so their list gets a search field. */
export const MAX_COUNT_WITHOUT_SEARCH = 8;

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
  const [query, setQuery] = useState('');
  const matches = filterByLabel(options, query);

  return (
    <>
      {options.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField label="Search work items" query={query} onChangeQuery={setQuery} />
      )}
      {matches.length === 0 ? (
        <NoMatchMessage query={query} />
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
          onPress={() => onCreate(matches.length === 0 ? query.trim() : undefined)}
        />
      )}
    </>
  );
}

export function NoMatchMessage({ query }: { query: string }): ReactElement {
  return (
    <Typography color="onSurfaceVariant" isCentered style={styles.noMatch}>
      No work item matches “{query.trim()}”.
    </Typography>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  noMatch: { padding: SPACING.lg },
  list: { flexGrow: 0 },
});
