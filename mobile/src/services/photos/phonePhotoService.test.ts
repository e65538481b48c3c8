import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhonePhotoService } from './phonePhotoService';

const photos = createPhonePhotoService(() => 'photo-1');

beforeEach(() => {
  resetPhone();
  phone.grantedPermissions.add('ios.permission.CAMERA');
});

it("moves the picker's temporary file into the photo directory", async () => {
  phone.files.set('/cache/picked 1.jpg', Buffer.alloc(9));
  phone.photoResponse = { assets: [{ uri: 'file:///cache/picked%201.jpg' }] };
  expect(await photos.addPhoto('library')).toEqual({ status: 'saved', fileName: 'photo-1.jpg' });
  expect(await photos.listPhotos()).toEqual([{ fileName: 'photo-1.jpg', sizeBytes: 9 }]);
});

it.each([
  ['cancelled', { didCancel: true }],
  ['permissionDenied', { errorCode: 'permission' }],
  ['cameraUnavailable', { errorCode: 'camera_unavailable' }],
])('reports the status %s', async (status, response) => {
  phone.photoResponse = response;
  expect(await photos.addPhoto('camera')).toEqual({ status });
});

it('needs the camera permission on iOS only', async () => {
  phone.grantedPermissions.clear();
  phone.photoResponse = { didCancel: true };
  expect(await photos.addPhoto('camera')).toEqual({
    status: phone.isAndroid ? 'cancelled' : 'permissionDenied',
  });
});

it('accepts the deletion of a missing photo', async () => {
  await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

it('reads a range of a photo that was written in chunks', async () => {
  await photos.writePhoto('a.jpg', (append) =>
    append(Uint8Array.of(1, 2)).then(() => append(Uint8Array.of(3))),
  );
  const photo = await photos.openPhoto('a.jpg');
  expect([...(await photo.readRange(1, 2))]).toEqual([2, 3]);
});

it('shares a copy in the cache directory, which other apps may read', async () => {
  await photos.writePhoto('a.jpg', (append) => append(Uint8Array.of(1)));
  await photos.sharePhoto('a.jpg');
  expect(phone.shareOptions.url ?? phone.shareOptions.urls[0]).toBe('file:///cache/exports/a.jpg');
  expect(phone.files.get('/cache/exports/a.jpg')).toEqual(Buffer.of(1));
});
