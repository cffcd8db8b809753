import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStartMarkup } from '@/components/markup-sources/use-start-markup';
import { ActionButton } from '@/components/ui/action-button';
import { RowCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { LoadingIndicator, StateMessage } from '@/components/ui/state-message';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useSheet } from '@/hooks/use-sheet';
import { documentSchema, type JobDocument } from '@/lib/storage/schemas/document';

import { DocumentRow } from './document-row';
import { RemoveDocumentSheet } from './remove-document-sheet';
import { ATTACH_LABELS, useAttachDocument } from './use-attach-document';

export function DocumentsTab(): ReactElement {
  const router = useRouter();
  const { job, documents } = useJobRecord();
  const { attachDocument, isAttaching, sheets } = useAttachDocument();
  const { markUpDocument, sheet: markupSheet } = useStartMarkup();
  const isShortWindow = useIsShortWindow();
  const menuSheet = useSheet<JobDocument>();
  const removalSheet = useSheet<JobDocument>();
  const menuDocument = menuSheet.subject;

  function openViewer({ id }: JobDocument): void {
    router.navigate({ pathname: '/jobs/[jobId]/viewer', params: { jobId: job.id, documentId: id } });
  }

  const attachingIndicator = <LoadingIndicator label="Attaching…" />;

  const attachRows = (
    <RowCard style={styles.attachCard}>
      {documentSchema.shape.kind.options.map((kind) => (
        <MenuRow
          key={kind}
          label={ATTACH_LABELS[kind]}
          icon="plus"
          variant="primary"
          onPress={() => attachDocument(kind)}
        />
      ))}
    </RowCard>
  );

  const emptyMessage = (
    <StateMessage
      icon={isShortWindow ? undefined : 'file-document-multiple-outline'}
      title="No documents yet"
      message="Attach the work order and drawings. They open without signal."
    >
      <ActionButton
        label={ATTACH_LABELS.work_order}
        icon="paperclip"
        onPress={() => attachDocument('work_order')}
      />
      <ActionButton label={ATTACH_LABELS.plan} variant="text" onPress={() => attachDocument('plan')} />
    </StateMessage>
  );

  return (
    <View style={styles.tab}>
      {documents.length === 0 && (isAttaching ? attachingIndicator : emptyMessage)}
      {documents.length > 0 && (
        <FlashList
          data={documents}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <DocumentRow
              jobDocument={item}
              isFirst={index === 0}
              isLast={index === documents.length - 1}
              onPress={() => openViewer(item)}
              onOpenMenu={() => menuSheet.open(item)}
            />
          )}
          ListFooterComponent={isAttaching ? attachingIndicator : attachRows}
        />
      )}
      {menuDocument && (
        <MenuSheet
          isOpen={menuSheet.isOpen}
          onClose={menuSheet.close}
          title={menuDocument.fileName}
          items={[
            { label: 'Open', icon: 'eye-outline', onPress: () => openViewer(menuDocument) },
            { label: 'Mark up', icon: 'draw', onPress: () => markUpDocument(menuDocument) },
            {
              label: 'Remove',
              icon: 'trash-can-outline',
              variant: 'danger',
              onPress: () => removalSheet.open(menuDocument),
            },
          ]}
        />
      )}
      <RemoveDocumentSheet sheet={removalSheet} />
      {sheets}
      {markupSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  attachCard: { marginTop: SPACING.md },
});
