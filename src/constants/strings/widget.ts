export const widgetStrings = {
  headline: 'Today, on your Home Screen',
  introduction: 'Check off to-dos and sub-tasks without opening the app.',
  stepsTitle: 'How to add it',
  steps: {
    ios: {
      hold: { title: 'Touch and hold', message: 'Hold an empty spot on the Home Screen until the apps jiggle.' },
      find: { title: 'Find Dayhue', message: 'Tap Edit or +, then Add Widget, and search for Dayhue.' },
      add: { title: 'Pick a size', message: 'Swipe to a size and tap Add Widget. Medium and large show sub-tasks.' },
    },
    android: {
      hold: { title: 'Touch and hold', message: 'Hold an empty spot on the Home Screen until a menu opens.' },
      find: { title: 'Find Dayhue', message: 'Tap Widgets and search for Dayhue.' },
      add: {
        title: 'Drag it into place',
        message: 'Drop it where you like. Hold it to resize: a wide one shows sub-tasks.',
      },
    },
  },
  tipsTitle: 'Good to know',
  tips: [
    { icon: 'gesture-tap', message: 'Tap a box to check it off, or a title to open the to-do.' },
    { icon: 'weather-night', message: 'It moves on to the next day by itself.' },
  ],
  iosRequirement: 'iOS 17 or later',
  artwork: {
    title: 'Today',
    openCount: '3 left',
    work: 'Plan the week',
    subtask: 'Send the agenda',
    health: 'Gym',
    home: 'Water plants',
  },
  formatStepTitle: (stepNumber: number, title: string): string => `${stepNumber}. ${title}`,
} as const;
