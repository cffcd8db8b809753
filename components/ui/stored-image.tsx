import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Typography } from './typography';

interface StoredImageProps {
  /** Relative to the document directory. */
  path: string;
  contentFit?: ImageContentFit;
  /** Omit it when the control around the image has the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An image from app storage. A file that is missing or unreadable is shown as such. */
export function StoredImage({
  path,
  contentFit = 'cover',
  accessibilityLabel,
  style,
}: StoredImageProps): ReactElement {
  const { files } = useServices();
  const colors = useColors();
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {failedPath === path ? (
        <>
          <Icon name="image-off-outline" color="onSurfaceVariant" />
          <Typography
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            Missing
          </Typography>
        </>
      ) : (
        <Image
          source={{ uri: files.getUri(path) }}
          recyclingKey={path}
          // The default disk cache would keep a copy of a photo after its job is deleted.
          cachePolicy="memory"
          contentFit={contentFit}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
