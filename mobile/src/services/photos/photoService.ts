import type { SeekableFile, WriteContent } from '../files/fileService';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { status: 'saved'; fileName: string }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' };

export interface PhotoService {
  /** Takes or picks a photo and copies it into the app's photo directory. */
  addPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /**
   * Android's camera is another app, which finishes its photo even when ours is killed meanwhile.
   * Moves that photo into the photo directory, and resolves to its file name if there is one.
   */
  recoverCameraPhoto: () => Promise<string | undefined>;
  getPhotoUri: (fileName: string) => string;
  openPhoto: (fileName: string) => Promise<SeekableFile>;
  /** When it rejects, a part of the file can remain. */
  writePhoto: (fileName: string, writeContent: WriteContent) => Promise<void>;
  /** Opens the share sheet. Cancelling it is not an error. */
  sharePhoto: (fileName: string) => Promise<void>;
  /** Deletes a photo. A missing file is not an error. */
  deletePhoto: (fileName: string) => Promise<void>;
  listPhotos: () => Promise<{ fileName: string; sizeBytes: number }[]>;
}
