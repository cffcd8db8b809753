import { Children, createContext, Fragment, isValidElement, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** The fill of cards and fields. A sheet changes it, because the sheet itself is a surface. */
export const CardColorContext = createContext<ColorName>('surface');

export function useCardColor(): string {
  return useColors()[use(CardColorContext)];
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const backgroundColor = useCardColor();
  return <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />;
}

/** Rows on one card, with a line between them. */
export function RowCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps} style={[styles.rows, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** Makes the rows of a virtualised list look like one RowCard. */
export function useCardRowStyle(isFirst: boolean, isLast: boolean): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: useCardColor(),
    ...(isFirst
      ? styles.firstRow
      : { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.outlineVariant }),
    ...(isLast && styles.lastRow),
  };
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  rows: { padding: 0, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
