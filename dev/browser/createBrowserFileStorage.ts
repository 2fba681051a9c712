import type { FileStorage } from '~/services/FileStorage';

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('document-directory');
  const objectUrlsByPath = new Map<string, string>();

  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    const path = new URL(request.url).pathname.slice(1);
    if (blob) objectUrlsByPath.set(path, URL.createObjectURL(blob));
  }

  function listPathsUnder(directoryPath: string): string[] {
    return [...objectUrlsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function deleteFile(path: string): Promise<void> {
    objectUrlsByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  return {
    async importFile(temporaryUri, path) {
      const blob = await (await fetch(temporaryUri)).blob();
      await cache.put(`/${path}`, new Response(blob));
      objectUrlsByPath.set(path, URL.createObjectURL(blob));
      return blob.size;
    },
    hasFile: async (path) => objectUrlsByPath.has(path),
    getUri: (path) => objectUrlsByPath.get(path) ?? 'blob:missing',
    async listDirectory(directoryPath) {
      const names = listPathsUnder(directoryPath).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all(listPathsUnder(directoryPath).map(deleteFile));
    },
    // A browser's temporary files are object URLs, which end with the page.
    deleteTemporaryFiles: async () => undefined,
  };
}
