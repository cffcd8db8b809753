/** dev/public/file-service-worker.js serves the files under this URL. */
const ROOT_URI = `${location.origin}/preview/files`;

export const DOCUMENT_DIRECTORY = `${ROOT_URI}/documents`;
export const CACHE_DIRECTORY = `${ROOT_URI}/cache`;

/** Resolves once the URI of a file can be loaded by an image or by `fetch`. */
export async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
  });
  await serviceWorker.register('/file-service-worker.js');
  // The first load and a hard reload start without a controller, so the worker has to claim the page.
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** The directory that holds `uri`, and the entry's name in it. */
export async function resolveEntry(
  uri: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  if (!uri.startsWith(`${ROOT_URI}/`)) throw new RangeError(`uri ${uri} is outside ${ROOT_URI}`);
  const segments = uri.slice(ROOT_URI.length + 1).split('/');
  const name = segments.pop() ?? '';
  let parent = await navigator.storage.getDirectory();
  for (const segment of segments) parent = await parent.getDirectoryHandle(segment, options);
  return { parent, name };
}

export async function getDirectoryHandle(uri: string): Promise<FileSystemDirectoryHandle> {
  const { parent, name } = await resolveEntry(uri);
  return parent.getDirectoryHandle(name);
}

export async function readFile(uri: string): Promise<File> {
  const { parent, name } = await resolveEntry(uri);
  return (await parent.getFileHandle(name)).getFile();
}

/** The stream replaces the file's contents when it closes. */
export async function openWritableStream(uri: string): Promise<FileSystemWritableFileStream> {
  const { parent, name } = await resolveEntry(uri, { create: true });
  return (await parent.getFileHandle(name, { create: true })).createWritable();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const stream = await openWritableStream(uri);
  await stream.write(blob);
  await stream.close();
}

/** Resolves to the URI of a new file in the cache directory. */
export async function writeTemporaryFile(blob: Blob, extension: string): Promise<string> {
  const uri = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  await writeBlob(uri, blob);
  return uri;
}
