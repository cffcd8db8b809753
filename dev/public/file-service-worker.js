// Serves the origin private file system under FILE_PATH_PREFIX, so that a stored file has a stable URL.
const FILE_PATH_PREFIX = '/preview/files/';

async function readFile(pathname) {
  const segments = pathname.slice(FILE_PATH_PREFIX.length).split('/').map(decodeURIComponent);
  const fileName = segments.pop();
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment);
  return (await directory.getFileHandle(fileName)).getFile();
}

async function createFileResponse(pathname) {
  try {
    return new Response(await readFile(pathname), { headers: { 'Cache-Control': 'no-store' } });
  } catch {
    // An image fails to load on 204 as on 404, but the browser logs no error.
    return new Response(null, { status: 204 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(FILE_PATH_PREFIX)) event.respondWith(createFileResponse(pathname));
});
