import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { StoredImage } from '@/components/ui/stored-image';
import { PAGE_COLOR, RADIUS, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface PageThumbnailProps {
  /** Relative to the document directory. */
  path: string | undefined;
  /** Shown without a `path`. */
  icon: IconName;
}

/** The picture at the start of a document's or a markup's row. */
export function PageThumbnail({ path, icon }: PageThumbnailProps): ReactElement {
  const colors = useColors();
  if (path === undefined) return <IconTile icon={icon} tone="neutral" size={SIZE.row} />;
  return <StoredImage path={path} style={[styles.thumbnail, { borderColor: colors.surfaceVariant }]} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE.row,
    height: SIZE.row,
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: PAGE_COLOR,
  },
});
