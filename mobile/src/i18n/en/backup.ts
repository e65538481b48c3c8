export const backup = {
  title: 'Backup',
  hint: 'Save or restore everything, with photos',
  heading: 'Everything in one file',
  intro:
    'Forcella has no account and no cloud. Save a backup now and then, and keep it somewhere other than this phone.',
  footnote:
    'A backup is a ZIP file whose GPX tracks and photos also open without Forcella. It includes your settings and downloaded tours. The maps of offline regions are downloaded again.',
  routeCount_one: 'Route',
  routeCount_other: 'Routes',
  photoCount_one: 'Photo',
  photoCount_other: 'Photos',
  poiCount_one: 'POI',
  poiCount_other: 'POIs',
  ratingCount_one: 'Rating',
  ratingCount_other: 'Ratings',
  keepOpen: 'Keep Forcella open. With many routes and photos this takes a few minutes.',
  unchanged: 'Nothing on this phone has changed.',
  save: {
    action: 'Save backup',
    running: 'Creating the backup',
    finished: 'Backup saved',
    failed: 'Backup not saved',
    result: 'Keep a copy on a computer or in your cloud storage.',
    incomplete_one:
      '{{count}} item cannot be read on this phone and is not in the backup. Keep your older backups.',
    incomplete_other:
      '{{count}} items cannot be read on this phone and are not in the backup. Keep your older backups.',
  },
  restore: {
    action: 'Restore a backup',
    hint: 'Adds what is missing. What is on this phone stays.',
    running: 'Restoring',
    finished: 'Backup restored',
    failed: 'Backup not restored',
    result: 'This was added to your phone:',
    settings: 'Your settings are back too.',
    repairedRoutes_one: '{{count}} damaged route was repaired.',
    repairedRoutes_other: '{{count}} damaged routes were repaired.',
    tours_one: '{{count}} downloaded tour was added.',
    tours_other: '{{count}} downloaded tours were added.',
    regions_one: '{{count}} offline region is paused until you download its map again.',
    regions_other: '{{count}} offline regions are paused until you download their maps again.',
    nothingNew: 'Everything in this backup is already on your phone.',
  },
  stop: {
    action: 'Stop',
    title: 'Stop now?',
    message: 'Your data stays as it is. You can start again at any time.',
  },
  failure: {
    noSpace: 'There is not enough storage. Free up {{size}} on your phone and try again.',
    notWritten: 'The data could not be written. Free up some storage and try again.',
    tooLarge: 'The backup is too large for Forcella at “{{path}}”. Please write to support.',
    unreadable:
      'The file could not be opened. Download it to your phone, check your free storage and try again.',
    notZip: 'This is not a complete ZIP file. Choose your backup, or copy it to this phone again.',
    notBackup: 'This ZIP file is not a Forcella backup. Import single GPX files in My Routes.',
    encrypted: 'This ZIP file has a password. Unpack it and zip it again without one.',
    unknownCompression:
      'This ZIP file uses a compression that Forcella cannot read. Unpack it and zip it again with Deflate or no compression.',
    newerVersion: 'This backup comes from a newer version of Forcella. Update the app first.',
    corrupt:
      '“{{path}}” in this backup is damaged or missing. Copy the backup again, or use an older one.',
  },
};
