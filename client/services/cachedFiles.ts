import { Directory, File, Paths } from "expo-file-system";

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

const EXPORT_DIRECTORY_NAME = "exports";
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function deleteCachedFiles(): void {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

/**
 * Returns the cache location for a file that is about to be shared. It deletes the previous
 * export only now, because an Android app may read a file after the share sheet has closed.
 */
export function prepareExportFile(fileName: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(
    directory,
    fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"),
  );
}
