import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services';

/** In documents, since the system may empty the cache just before a flight. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'figures');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceFiles: FileStore = {
  list: async () =>
    new Map(
      folder()
        .list()
        .map((file) => [file.name, file.size ?? 0]),
    ),
  write: async (name, bytes) => new File(folder(), name).write(bytes),
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  uri: async (name) => new File(folder(), name).uri,
  freeBytes: async () => Paths.availableDiskSpace,
};
