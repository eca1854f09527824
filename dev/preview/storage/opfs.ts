export async function getDirectoryHandle(path: string): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/'))
    directory = await directory.getDirectoryHandle(name, { create: true });
  return directory;
}

async function resolveParent(
  path: string,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parent: await getDirectoryHandle(path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { parent, name } = await resolveParent(path);
  return parent.getFileHandle(name, options);
}

export async function deleteEntry(path: string): Promise<void> {
  const { parent, name } = await resolveParent(path);
  await parent.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
}
