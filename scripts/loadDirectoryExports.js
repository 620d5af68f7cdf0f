import fs from 'fs';
import path from 'path';

/** Returns the export `exportName` of each module in `directory`, in file name order. */
export function loadDirectoryExports(directory, exportName, fileFilter = '') {
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.includes(fileFilter))
    .sort()
    .map(fileName => require(path.join(directory, fileName))[exportName]);
}
