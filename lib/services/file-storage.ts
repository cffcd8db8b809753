export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App-private files. Every method but `getUri` takes absolute URIs, so it serves both stored files and the
 * temporary files that other services return. A method that creates a file also creates its directories.
 */
export interface FileStorage {
  /** The absolute URI of a path relative to the document directory. It can change between launches. */
  getUri(relativePath: string): string;
  /** Reads the whole file, or only its first `maxByteCount` bytes. */
  readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  /** Replaces any existing file. A failure leaves no partial file at `uri`. */
  writeFile(uri: string, contents: string | Uint8Array): Promise<void>;
  /** Creates a file to be written in chunks. */
  openWriter(uri: string): Promise<FileWriter>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Undefined when the file does not exist. */
  getFileSize(uri: string): Promise<number | undefined>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** The names of the directory's direct children. Empty when it does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  /** The total size of the files under the directory. 0 when it does not exist. */
  getDirectorySize(uri: string): Promise<number>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Undefined when the phone does not report it. */
  getFreeBytes(): Promise<number | undefined>;
}
