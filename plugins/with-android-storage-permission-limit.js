const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = 28;

/** Declares the storage permission only up to Android 9, where expo-image-picker's camera requires it. */
module.exports = function withAndroidStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] !== PERMISSION_NAME,
    );
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': String(ANDROID_9_API_LEVEL),
      // Overrides the value in the libraries' manifests.
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
};
