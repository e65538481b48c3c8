export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { status: 'saved'; fileName: string }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' };

export interface PhotoService {
  /** Takes or picks a photo and copies it into the app's photo directory. */
  addPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  getPhotoUri: (fileName: string) => string;
  /** Deletes a photo. A missing file is not an error. */
  deletePhoto: (fileName: string) => Promise<void>;
  listPhotos: () => Promise<{ fileName: string; sizeBytes: number }[]>;
}
