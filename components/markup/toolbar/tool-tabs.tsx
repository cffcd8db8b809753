import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ANNOTATION_ICONS } from '@/components/markup/annotation-icons';
import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { SHAPE_TYPES } from '@/lib/markup/annotation';
import { activateTool } from '@/lib/markup/editor-actions';
import type { ToolName } from '@/lib/markup/tools/tools';

type TabToolName = Exclude<ToolName, 'calibration'>;

const TOOL_GROUPS: readonly { label: string; toolNames: readonly [TabToolName, ...TabToolName[]] }[] = [
  { label: 'Select', toolNames: ['select'] },
  { label: 'Pen', toolNames: ['pen', 'highlighter'] },
  { label: 'Arrow', toolNames: ['arrow'] },
  { label: 'Shape', toolNames: SHAPE_TYPES },
  { label: 'Text', toolNames: ['text'] },
  { label: 'Pin', toolNames: ['pin'] },
  { label: 'Device', toolNames: ['device'] },
  { label: 'Cable', toolNames: ['cable_run'] },
];
/** Where the tabs do not all fit, half of one shows at the edge, so that the row looks scrollable. */
const PARTLY_VISIBLE_TAB_COUNT = 6.5;

interface ToolTabsProps {
  hasCaptions: boolean;
  style: StyleProp<ViewStyle>;
}

export function ToolTabs({ hasCaptions, style }: ToolTabsProps): ReactElement {
  const { width } = useWindowDimensions();
  const doTabsFit = width >= TOOL_GROUPS.length * SIZE.touchTarget + 2 * SPACING.xs;
  return (
    <ScrollView
      horizontal
      role="tablist"
      bounces={false}
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.tabs}
    >
      {TOOL_GROUPS.map((group) => (
        <ToolTab
          key={group.label}
          {...group}
          hasCaption={hasCaptions}
          minWidth={doTabsFit ? SIZE.touchTarget : width / PARTLY_VISIBLE_TAB_COUNT}
        />
      ))}
    </ScrollView>
  );
}

type ToolTabProps = (typeof TOOL_GROUPS)[number] & { hasCaption: boolean; minWidth: number };

/** A tab with several tools returns to the one last used. */
function ToolTab({ label, toolNames, hasCaption, minWidth }: ToolTabProps): ReactElement {
  const applyAction = useEditorAction();
  const activeToolName = useEditorState((state) =>
    toolNames.find((name) => name === (state.toolName === 'calibration' ? 'cable_run' : state.toolName)),
  );
  const [toolName, setToolName] = useState(toolNames[0]);
  if (activeToolName !== undefined && activeToolName !== toolName) setToolName(activeToolName);
  const isActive = activeToolName !== undefined;
  const color = isActive ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => {
        playHaptic('selection');
        applyAction((state) => activateTool(state, toolName));
      }}
      style={[styles.tab, { minWidth }]}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon
          name={toolName === 'select' ? 'cursor-default-outline' : ANNOTATION_ICONS[toolName]}
          color={color}
        />
      </View>
      {hasCaption && (
        <Typography
          variant="caption"
          weight={isActive ? 'bold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.caption}
        >
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: 2 },
  indicator: {
    width: 42,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  activeIndicator: { backgroundColor: DARK_COLORS.primary },
  caption: { fontSize: 11, lineHeight: 14 },
});
