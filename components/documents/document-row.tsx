import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardRowStyle } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { MenuRow } from '@/components/ui/menu-row';
import { RoundButton } from '@/components/ui/round-button';
import { SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { DOCUMENT_KIND_LABELS, getDocumentDetails } from '@/lib/documents/document-labels';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { bindUnits } from '@/lib/format/bind-units';
import { joinDetails } from '@/lib/format/join-details';
import type { JobDocument } from '@/lib/storage/schemas/document';

import { PageThumbnail } from './page-thumbnail';

interface DocumentRowProps {
  jobDocument: JobDocument;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  /** Replaces the chevron with a menu button. */
  onOpenMenu?: () => void;
}

export function DocumentRow({
  jobDocument,
  isFirst,
  isLast,
  onPress,
  onOpenMenu,
}: DocumentRowProps): ReactElement {
  const { fileName, kind, localUri, thumbnailUri } = jobDocument;
  const rowStyle = useCardRowStyle(isFirst, isLast);
  const isMissing = useIsFileMissing(localUri);
  return (
    <View style={[styles.row, rowStyle]}>
      <MenuRow
        label={fileName}
        description={bindUnits(
          joinDetails([
            DOCUMENT_KIND_LABELS[kind],
            isMissing ? 'File missing' : getDocumentDetails(jobDocument),
          ]),
        )}
        leading={
          isMissing ? (
            <IconTile icon="file-alert-outline" tone="error" size={SIZE.row} />
          ) : (
            <PageThumbnail path={thumbnailUri} icon="lock-outline" />
          )
        }
        trailingIcon={onOpenMenu ? undefined : 'chevron-right'}
        onPress={onPress}
        style={[styles.content, onOpenMenu && styles.contentBeforeMenu]}
      />
      {onOpenMenu && (
        <RoundButton
          icon="dots-horizontal"
          accessibilityLabel={`Options for ${fileName}`}
          color="onSurfaceVariant"
          background="none"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

function useIsFileMissing(path: string): boolean {
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState<string>();
  useEffect(() => {
    const check = files.getFileSize(files.getUri(path)).then((byteCount) => {
      if (byteCount === undefined) setMissingPath(path);
    });
    void ignoreFailure(check);
  }, [files, path]);
  return missingPath === path;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingVertical: SPACING.md },
  contentBeforeMenu: { paddingRight: 0 },
  menuButton: { marginRight: SPACING.xs },
});
