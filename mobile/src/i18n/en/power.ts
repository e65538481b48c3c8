export const power = {
  batterySaver: {
    title: 'Battery saver turns GPS off',
    message:
      'While it is on, navigation and recording stop as soon as the screen is off. Turn it off before you set out.',
    speech: 'Battery saver is on, so there is no GPS with the screen off. Turn battery saver off.',
  },
  backgroundRestricted: {
    title: 'Battery use is restricted',
    message:
      'Your phone stops Forcella when the screen is off. In the app’s settings, tap Battery and allow background use.',
    speech:
      'Your phone no longer lets Forcella run with the screen off. Allow background use in the app’s battery settings.',
  },
  notificationsOff: {
    title: 'Notifications are off',
    message:
      'Without them, you get no alert if your phone stops navigation or recording. Allow notifications in the app’s settings.',
  },
  startAnyway: 'Start anyway',
  batteryInsufficient:
    'Your battery is at {{percent}} percent and will probably not last until you arrive. Keep the screen off, or charge your phone.',
  stopAlert: {
    channel: 'Interruption alerts',
    guidance: {
      title: 'Navigation has stopped',
      body: 'There are no more instructions. Open Forcella to resume.',
    },
    recording: {
      title: 'Recording has stopped',
      body: 'Your track so far is safe. Open Forcella to resume.',
    },
  },
};
