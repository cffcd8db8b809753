const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_BLOCK = `
if (project.hasProperty('DEMARC_UPLOAD_STORE_FILE')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile file(DEMARC_UPLOAD_STORE_FILE)
        storePassword DEMARC_UPLOAD_STORE_PASSWORD
        keyAlias DEMARC_UPLOAD_KEY_ALIAS
        keyPassword DEMARC_UPLOAD_KEY_PASSWORD
    }
}
`;

/** Signs a release with the upload key named in ~/.gradle/gradle.properties, instead of the debug key. */
module.exports = function withAndroidReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(SIGNING_BLOCK))
      modConfig.modResults.contents += SIGNING_BLOCK;
    return modConfig;
  });
};
