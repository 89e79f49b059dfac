import { Directory, File, Paths } from "expo-file-system";

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

/**
 * Returns the cache location for a file that is about to be shared. It deletes the previous
 * export only now, because an Android app may read a file after the share sheet has closed.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();
  return new File(
    directory,
    fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"),
  );
}
