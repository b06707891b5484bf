const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Android draws a notification's icon as a stencil, so the app icon would show as a blank disc. */
module.exports = function withNotificationIcon(config) {
  const withDrawable = withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);
  return withAndroidManifest(withDrawable, (mod) => {
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(mod.modResults),
      'com.google.firebase.messaging.default_notification_icon',
      '@drawable/notification_icon',
      'resource',
    );
    return mod;
  });
};
