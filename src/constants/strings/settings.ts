export const settingsStrings = {
  title: 'Settings',
  planning: 'Planning',
  look: 'Look',
  data: 'Your data',
  weekStart: 'Week starts on',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  wallpaper: 'Wallpaper maker',
  widget: 'Add the widget',
  backup: 'Backup',
  about: 'About and privacy',
  formatDeviceDefault: (weekday: string): string => `Same as this device (${weekday})`,
} as const;

export const aboutStrings = {
  name: 'Dayhue',
  privacy: 'Privacy',
  statements: [
    {
      icon: 'cellphone',
      title: 'Your to-dos stay yours',
      message: 'They are kept on this device, in its own system backup, and in your own iCloud or Google Drive.',
    },
    {
      icon: 'cloud-sync-outline',
      title: 'Our server stores no to-do',
      message:
        'Sync passes your changes through our server to your cloud account. The server keeps only when a change was sent and how large it was, under a code that doesn’t name you.',
    },
    {
      icon: 'eye-off-outline',
      title: 'No accounts, ads or tracking',
      message: 'There is nothing to sign up for and no analytics. Sync is the only connection Dayhue makes.',
    },
    {
      icon: 'image-outline',
      title: 'Photos never leave this device',
      message: 'The wallpaper maker sees only the photo you pick.',
    },
  ],
  credits: 'Set in Inter (SIL Open Font License). Icons by Material Design Icons (Apache 2.0).',
  formatVersion: (version: string): string => `Version ${version}`,
} as const;
