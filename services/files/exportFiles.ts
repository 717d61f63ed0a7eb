import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the location for a file to share. It is kept, because the receiver may read it later. */
export function getExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function removeExportFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
