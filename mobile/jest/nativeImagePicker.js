const { randomUUID } = require('node:crypto');

/** ImagePicker. Unless `phone.photoResponse` is set, the camera stays open until `phone.closeCamera`. */
function createImagePickerModule(phone, createEvent) {
  const onCameraClosed = createEvent();
  let photoPath;

  /** Confirms a photo with the content `bytes`, or cancels when there are none. */
  phone.closeCamera = (bytes) => {
    if (bytes) phone.files.set(photoPath, bytes);
    onCameraClosed.emit(bytes);
  };

  return {
    launchImageLibrary: (_options, callback) => callback(phone.photoResponse),
    launchCamera(_options, callback) {
      if (phone.photoResponse) return callback(phone.photoResponse);
      photoPath = `/tmp/${randomUUID()}.jpg`;
      if (phone.isAndroid) {
        // The camera is another app. It fills this file, also after our process has died.
        photoPath = `/cache/rn_image_picker_lib_temp_${randomUUID()}.jpg`;
        phone.files.set(photoPath, Buffer.alloc(0));
        phone.setAppState('background');
      }
      const subscription = onCameraClosed((bytes) => {
        subscription.remove();
        if (phone.isAndroid) phone.setAppState('active');
        if (!bytes) phone.files.delete(photoPath);
        callback(bytes ? { assets: [{ uri: `file://${photoPath}` }] } : { didCancel: true });
      });
    },
  };
}

module.exports = { createImagePickerModule };
