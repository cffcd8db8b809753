import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ANNOTATION_ICONS } from '@/components/markup/annotation-icons';
import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { TabScrollView } from '@/components/ui/tab-scroll-view';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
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

interface ToolTabsProps {
  hasCaptions: boolean;
  style: StyleProp<ViewStyle>;
}

export function ToolTabs({ hasCaptions, style }: ToolTabsProps): ReactElement {
  // Calibration is a step of the Cable tool.
  const activeToolName = useEditorState(({ toolName }) =>
    toolName === 'calibration' ? 'cable_run' : toolName,
  );
  const selectedIndex = TOOL_GROUPS.findIndex(({ toolNames }) => toolNames.includes(activeToolName));
  return (
    <TabScrollView
      tabCount={TOOL_GROUPS.length}
      selectedIndex={selectedIndex}
      style={style}
      contentContainerStyle={styles.tabs}
    >
      {TOOL_GROUPS.map((group, index) => (
        <ToolTab
          key={group.label}
          {...group}
          activeToolName={index === selectedIndex ? activeToolName : undefined}
          hasCaption={hasCaptions}
        />
      ))}
    </TabScrollView>
  );
}

type ToolTabProps = (typeof TOOL_GROUPS)[number] & {
  /** Undefined while a tool of another tab is active. */
  activeToolName: TabToolName | undefined;
  hasCaption: boolean;
};

/** A tab with several tools returns to the one last used. */
function ToolTab({ label, toolNames, activeToolName, hasCaption }: ToolTabProps): ReactElement {
  const applyAction = useEditorAction();
  const isLargeText = useIsLargeText();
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
      style={[styles.tab, hasCaption && isLargeText && styles.largeTextTab]}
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
  tabs: { paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: 2 },
  largeTextTab: { paddingHorizontal: SPACING.sm },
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
