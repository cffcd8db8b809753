/** A temporary copy that the caller moves or deletes. Providers mislabel MIME types, so none is given. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Undefined when the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | undefined>;
}

/** A temporary copy of the original: any format, with its EXIF data and orientation tag. */
export interface PickedPhoto extends PickedFile {
  /** EXIF `DateTimeOriginal`, a local time such as `2027:01:08 09:12:00`. */
  exifDateTime?: string;
  /** EXIF `OffsetTimeOriginal`, such as `-08:00`. Android does not report it. */
  exifOffset?: string;
}

export type PhotoPickerResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** The caller obtains the camera permission first. */
  takePhoto(): Promise<PhotoPickerResult>;
  /** On iOS, one unreadable asset (such as a cloud-only photo) rejects the whole selection. */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PhotoPickerResult>;
  /** The photos of a picker that was open when Android ended the app. Each is returned once. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}
