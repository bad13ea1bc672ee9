const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Equals `ANDROID_SMALL_ICON` in src/adapters/device/notificationPayload.ts. */
const DRAWABLE_NAME = 'notification_icon';

/** The icon is looked up by name at run time, so resource shrinking would otherwise remove it. */
const KEEP_RULE = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${DRAWABLE_NAME}" />
`;

/**
 * Installs Android's small notification icon. `icon` is the path of a white-on-transparent PNG of 96 × 96 pixels,
 * which is 24 dp at xxxhdpi.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ icon: string }>}
 */
const withNotificationIcon = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      const drawableDirectory = path.join(resourceDirectory, 'drawable-xxxhdpi');
      const rawDirectory = path.join(resourceDirectory, 'raw');
      await fs.mkdir(drawableDirectory, { recursive: true });
      await fs.mkdir(rawDirectory, { recursive: true });
      await fs.copyFile(path.resolve(projectRoot, icon), path.join(drawableDirectory, `${DRAWABLE_NAME}.png`));
      await fs.writeFile(path.join(rawDirectory, `${DRAWABLE_NAME}_keep.xml`), KEEP_RULE);
      return modConfig;
    },
  ]);

module.exports = withNotificationIcon;
