export type PhotoSource = 'camera' | 'library';

type PhotoPickResult =
  { status: 'picked'; fileName: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/** Stores pictures in the `photos` directory, downsized and without metadata. */
export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores the picture from a pick during which Android ended the app, and returns its file name. */
  recoverPendingPhoto(): Promise<string | null>;
}
