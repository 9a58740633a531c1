export interface OutgoingFile {
  /** Plain ASCII, which every receiving app accepts. */
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Rejects if the file cannot be written; a cancelled share resolves. */
  share(file: OutgoingFile): Promise<void>;
  /** Through the system's own dialog. True only once the file is where the player chose. */
  save(file: OutgoingFile): Promise<boolean>;
  /** Null when the player cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the cache. */
  clearCopies(): Promise<void>;
  keepHistoryOutOfCloud(): Promise<void>;
}
