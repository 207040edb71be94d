/** The label photos of contribution drafts, stored on the phone and identified by file name. */
export interface PhotoFiles {
  /** Opens the system's photo picker. Returns a temporary URI, or null when the user cancels. */
  pickFromGallery(): Promise<string | null>;
  /** Stores the image at the temporary `sourceUri` as a JPEG below the upload limit. */
  savePhoto(sourceUri: string, fileName: string, maxSidePixels: number): Promise<void>;
  /** Returns a URI for display, which is valid until the app restarts. */
  getPhotoUri(fileName: string): Promise<string>;
  /** Returns a multipart form value, or null when the file does not exist. */
  readPhoto(fileName: string): Promise<Blob | null>;
  deletePhoto(fileName: string): Promise<void>;
  deleteAll(): Promise<void>;
}
