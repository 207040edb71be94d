/** Shared by every server process. A key is written once and never changed. */
export interface PhotoStore {
  /** Resolves once the photo is durable. */
  writePhoto(key: string, jpeg: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readPhoto(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  deletePhoto(key: string): Promise<void>;
}
