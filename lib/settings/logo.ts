import { MAX_DOCUMENT_BYTES } from '@/constants/limits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { inspectFile } from '@/lib/images/inspect-file';
import type { RenderedImage } from '@/lib/services/images';
import type { PickedFile } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import { PROFILE_DIRECTORY } from '@/lib/storage/paths';

import type { EditProfile } from './profile-editor';

/** Over 300 dpi at the size that the report prints it, and small enough to inline in the report's HTML. */
const MAX_LOGO_SIZE = { width: 720, height: 240 };

type LogoServices = Pick<Services, 'files' | 'ids' | 'imageProcessor'>;

/** Makes the temporary `file` the logo, and deletes it. Rejects with the previous logo still in place. */
export async function saveLogo(
  services: LogoServices,
  editProfile: EditProfile,
  file: PickedFile,
): Promise<void> {
  const { files, ids } = services;
  // A new name, so that the previous file stays whole until the profile is stored.
  const logoPath = `${PROFILE_DIRECTORY}/${ids.createId()}.png`;
  let image: RenderedImage | undefined;
  try {
    image = await renderLogo(services, file);
    await files.moveFile(image.uri, files.getUri(logoPath));
    await setLogoPath(services, editProfile, logoPath);
  } catch (error) {
    if (image) await ignoreFailure(files.deleteFile(image.uri));
    await ignoreFailure(files.deleteFile(files.getUri(logoPath)));
    throw error;
  } finally {
    await ignoreFailure(files.deleteFile(file.uri));
  }
}

export function removeLogo(services: LogoServices, editProfile: EditProfile): Promise<void> {
  return setLogoPath(services, editProfile, undefined);
}

async function renderLogo({ files, imageProcessor }: LogoServices, file: PickedFile): Promise<RenderedImage> {
  await inspectFile(files, file.uri, { maxByteCount: MAX_DOCUMENT_BYTES });
  // PNG, because a JPEG would lose a transparent background.
  return imageProcessor.renderImage(file.uri, { maxSize: MAX_LOGO_SIZE, format: 'png', quality: 1 });
}

async function setLogoPath(
  { files }: LogoServices,
  editProfile: EditProfile,
  logoPath: string | undefined,
): Promise<void> {
  let previousPath: string | undefined;
  await editProfile((profile) => {
    previousPath = profile.logoUri;
    return { ...profile, logoUri: logoPath };
  });
  if (previousPath !== undefined) await ignoreFailure(files.deleteFile(files.getUri(previousPath)));
}
