/** The label photos of contribution drafts, stored on the phone. */
export interface PhotoFiles {
  deleteAll(): Promise<void>;
}
