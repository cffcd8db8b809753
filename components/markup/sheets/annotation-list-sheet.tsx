import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ANNOTATION_ICONS } from '@/components/markup/annotation-icons';
import { DeviceIcon } from '@/components/markup/device-symbol';
import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { useCardRowStyle } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { MenuRow } from '@/components/ui/menu-row';
import { RoundButton } from '@/components/ui/round-button';
import { Typography } from '@/components/ui/typography';
import { SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Annotation } from '@/lib/markup/annotation';
import { deleteAnnotation } from '@/lib/markup/annotation-edits';
import { getAnnotationDetails, getAnnotationTitle } from '@/lib/markup/describe-annotation';
import { getContent } from '@/lib/markup/editor-state';

const ROW_HEIGHT = 63;
const MAX_VISIBLE_ROW_COUNT = 7.5;

interface AnnotationListSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  onSelect: (annotation: Annotation) => void;
}

/** Every mark as a row, which is how a screen reader reaches them. */
export function AnnotationListSheet({ onSelect, ...sheetProps }: AnnotationListSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title="All marks"
      isScrollable={false}
      headerAction={<ActionButton label="Done" variant="text" size="compact" onPress={sheetProps.onClose} />}
    >
      <AnnotationList
        onSelect={(annotation) => {
          sheetProps.onClose();
          onSelect(annotation);
        }}
      />
    </BottomSheet>
  );
}

function AnnotationList({ onSelect }: Pick<AnnotationListSheetProps, 'onSelect'>): ReactElement {
  const content = useEditorState(getContent);
  const { annotations } = content;
  const rowHeight = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  if (annotations.length === 0)
    return <Typography color="onSurfaceVariant">No marks left on this page.</Typography>;
  return (
    <View style={[styles.list, { height: Math.min(annotations.length, MAX_VISIBLE_ROW_COUNT) * rowHeight }]}>
      <FlashList
        data={annotations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <AnnotationRow
            annotation={item}
            details={getAnnotationDetails(item, content)}
            isFirst={index === 0}
            isLast={index === annotations.length - 1}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

interface AnnotationRowProps extends Pick<AnnotationListSheetProps, 'onSelect'> {
  annotation: Annotation;
  details: string;
  isFirst: boolean;
  isLast: boolean;
}

function AnnotationRow({ annotation, details, isFirst, isLast, onSelect }: AnnotationRowProps): ReactElement {
  const colors = useColors();
  const applyAction = useEditorAction();
  const title = getAnnotationTitle(annotation);
  return (
    <View style={[styles.row, useCardRowStyle(isFirst, isLast)]}>
      <MenuRow
        label={title}
        description={details}
        icon={ANNOTATION_ICONS[annotation.type]}
        leading={
          annotation.type === 'device' ? (
            <DeviceIcon deviceType={annotation.deviceType} color={colors.onSurfaceVariant} size={SIZE.icon} />
          ) : undefined
        }
        onPress={() => onSelect(annotation)}
        style={styles.menuRow}
      />
      <RoundButton
        icon="trash-can-outline"
        accessibilityLabel={`Delete ${title}`}
        color="error"
        background="none"
        onPress={() => {
          playHaptic('warning');
          applyAction((state) => deleteAnnotation(state, annotation.id));
          AccessibilityInfo.announceForAccessibility(`${title} deleted`);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  menuRow: { flex: 1, paddingRight: 0 },
});
