import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import Share from 'react-native-share';
import { clearExportDirectory, EXPORT_DIRECTORY } from '../files/exportDirectory';
import {
  convertUriToPath,
  deletePath,
  getFileName,
  listFiles,
  openSeekableFile,
  writeInChunks,
} from '../files/phoneFileSystem';
import type { PhotoService, PhotoSource } from './photoService';

const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;
const MAX_PHOTO_SIZE_PX = 2560;
/** On Android, the picker creates such a file in the cache directory for the camera app to fill. */
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE_PX,
  maxHeight: MAX_PHOTO_SIZE_PX,
  quality: 0.8,
};

const getPhotoPath = (fileName: string) => `${PHOTO_DIRECTORY}/${getFileName(fileName)}`;

async function listPickerFiles(): Promise<{ path: string; sizeBytes: number }[]> {
  return (await listFiles(RNFS.CachesDirectoryPath))
    .filter(({ name }) => name.startsWith(PICKER_FILE_PREFIX))
    .map(({ name, sizeBytes }) => ({ path: `${RNFS.CachesDirectoryPath}/${name}`, sizeBytes }));
}

async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'library') return launchImageLibrary(PICKER_OPTIONS);
  // Without the permission, iOS shows a black viewfinder. Android's camera app needs none.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked') {
    return { errorCode: 'permission' };
  }
  // `recoverCameraPhoto` must not take an older file for this photo.
  for (const { path } of await listPickerFiles()) await deletePath(path);
  return launchCamera(PICKER_OPTIONS);
}

export function createPhonePhotoService(createId: () => string): PhotoService {
  async function storePhoto(temporaryPath: string): Promise<string> {
    const fileName = createId() + (/\.\w+$/.exec(temporaryPath)?.[0] ?? '.jpg');
    await RNFS.mkdir(PHOTO_DIRECTORY);
    await RNFS.moveFile(temporaryPath, getPhotoPath(fileName));
    return fileName;
  }

  return {
    async addPhoto(source) {
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker(source);
      if (didCancel) return { status: 'cancelled' };
      if (errorCode === 'permission') return { status: 'permissionDenied' };
      if (errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };
      const temporaryUri = assets?.at(0)?.uri;
      if (!temporaryUri) throw new Error(`Photo source ${source} gave no file: ${errorMessage}`);
      return { status: 'saved', fileName: await storePhoto(convertUriToPath(temporaryUri)) };
    },
    async recoverCameraPhoto() {
      // A kill during the resize leaves the original and a smaller, incomplete copy.
      const largestFile = (await listPickerFiles())
        .sort((first, second) => second.sizeBytes - first.sizeBytes)
        .find(({ sizeBytes }) => sizeBytes > 0);
      return largestFile && storePhoto(largestFile.path);
    },
    getPhotoUri: (fileName) => `file://${getPhotoPath(fileName)}`,
    openPhoto: (fileName) => openSeekableFile(getPhotoPath(fileName)),
    writePhoto: (fileName, writeContent) => writeInChunks(getPhotoPath(fileName), writeContent),
    async sharePhoto(fileName) {
      const sharedPath = `${EXPORT_DIRECTORY}/${getFileName(fileName)}`;
      await clearExportDirectory();
      await RNFS.copyFile(getPhotoPath(fileName), sharedPath);
      await Share.open({ url: `file://${sharedPath}`, failOnCancel: false });
    },
    deletePhoto: (fileName) => deletePath(getPhotoPath(fileName)),
    async listPhotos() {
      const files = await listFiles(PHOTO_DIRECTORY);
      return files.map(({ name, sizeBytes }) => ({ fileName: name, sizeBytes }));
    },
  };
}
