import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LightThemeScope } from '@/components/ui/paper-theme';
import { StoredImage } from '@/components/ui/stored-image';
import { Touchable } from '@/components/ui/touchable';
import { PAGE_COLOR, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getCaptureDescription } from '@/lib/captures/capture-labels';
import type { MarkupCapture, PhotoCapture } from '@/lib/storage/schemas/capture';

import { SelectionOverlay } from './selection-overlay';
import type { TimelineInteraction } from './timeline-interaction';

interface CaptureImageProps {
  capture: PhotoCapture | MarkupCapture;
  interaction: TimelineInteraction | undefined;
  style: StyleProp<ViewStyle>;
}

/** A photo or a markup in the timeline. A tap opens it, and a long press selects it. */
export function CaptureImage({ capture, interaction, style }: CaptureImageProps): ReactElement {
  const colors = useColors();
  const description = getCaptureDescription(capture);
  const accessibilityLabel = interaction ? undefined : description;
  const image =
    capture.type === 'photo' ? (
      <StoredImage path={capture.thumbnailUri} accessibilityLabel={accessibilityLabel} style={styles.image} />
    ) : (
      // A markup fills the card's width, where the lines of its thumbnail would blur.
      <LightThemeScope>
        <StoredImage
          path={capture.flattenedImage.uri}
          contentFit="contain"
          accessibilityLabel={accessibilityLabel}
          style={[styles.image, styles.page, { borderColor: colors.outlineVariant }]}
        />
      </LightThemeScope>
    );
  return (
    <View style={style}>
      {interaction ? (
        <Touchable
          aria-label={description}
          aria-hidden={interaction.selectedIds !== undefined}
          onPress={() => interaction.openCapture(capture)}
          onLongPress={() => interaction.toggleSelection([capture])}
          style={styles.fill}
        >
          {image}
        </Touchable>
      ) : (
        image
      )}
      <SelectionOverlay capture={capture} interaction={interaction} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { flex: 1, borderRadius: RADIUS.thumbnail },
  page: { borderWidth: 1, backgroundColor: PAGE_COLOR },
});
