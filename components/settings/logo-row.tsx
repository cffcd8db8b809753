import type { ReactElement } from 'react';

import { PermissionSheet } from '@/components/permissions/permission-sheet';
import { RowCard } from '@/components/ui/card';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { MenuRow } from '@/components/ui/menu-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Spinner } from '@/components/ui/spinner';
import { useServices } from '@/context/services-context';
import { useStores } from '@/context/stores-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { useProfile } from '@/hooks/use-profile';
import { useSheet } from '@/hooks/use-sheet';
import type { PickedFile } from '@/lib/services/pickers';
import { removeLogo, saveLogo } from '@/lib/settings/logo';

export function LogoRow(): ReactElement {
  const services = useServices();
  const { editProfile } = useStores().profileStore;
  const hasLogo = useProfile().logoUri !== undefined;
  const menuSheet = useSheet();
  const removalSheet = useSheet();
  const permissionSheet = useSheet();

  async function pickPhoto(): Promise<PickedFile | undefined> {
    const result = await services.photoPicker.pickPhotos({ allowsMultiple: false });
    if (result.status === 'denied') permissionSheet.open();
    return result.status === 'picked' ? result.photos[0] : undefined;
  }

  const logoChange = useAsyncAction(async (source: 'photos' | 'files') => {
    const file = await (source === 'photos' ? pickPhoto() : services.documentPicker.pickFile(['image/*']));
    if (file) await saveLogo(services, editProfile, file);
  }, 'That logo wasn’t saved. Free up some space, or try another image.');
  const logoRemoval = useAsyncAction(() => removeLogo(services, editProfile), SAVE_FAILURE_MESSAGE);
  const actionLabel = hasLogo ? 'Change' : 'Add';
  const chooseFile = { label: 'Choose a file', onPress: () => logoChange.run('files') };

  return (
    <>
      <RowCard>
        <MenuRow
          label="Logo"
          icon="image-outline"
          leading={logoChange.isRunning ? <Spinner /> : undefined}
          value={logoChange.isRunning ? 'Saving…' : actionLabel}
          trailingIcon="chevron-right"
          onPress={() => !logoChange.isRunning && menuSheet.open()}
        />
      </RowCard>
      <MenuSheet
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        title="Logo"
        items={[
          {
            label: 'Choose from library',
            icon: 'image-multiple-outline',
            onPress: () => logoChange.run('photos'),
          },
          { ...chooseFile, icon: 'folder-outline' },
          hasLogo && {
            label: 'Remove logo',
            icon: 'trash-can-outline',
            variant: 'danger',
            onPress: removalSheet.open,
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title="Remove the logo?"
        message="New reports won’t have it. Signed PDFs don’t change."
        confirmLabel="Remove"
        onConfirm={logoRemoval.run}
      />
      <PermissionSheet
        isOpen={permissionSheet.isOpen}
        onClose={permissionSheet.close}
        source="library"
        alternative={chooseFile}
      />
    </>
  );
}
