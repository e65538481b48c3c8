import type { power as english } from '../en/power';

export const power: typeof english = {
  batterySaver: {
    title: 'Energiesparmodus schaltet GPS ab',
    message:
      'Solange er an ist, stoppen Navigation und Aufzeichnung, sobald der Bildschirm aus ist. Schalte ihn vor dem Start aus.',
    speech:
      'Der Energiesparmodus ist an. Bei ausgeschaltetem Bildschirm gibt es kein GPS. Schalte den Energiesparmodus aus.',
  },
  backgroundRestricted: {
    title: 'Akkunutzung eingeschränkt',
    message:
      'Dein Handy stoppt Forcella, wenn der Bildschirm aus ist. Tippe in den App-Einstellungen auf „Akku“ und erlaube die Hintergrundnutzung.',
    speech:
      'Dein Handy lässt Forcella nicht mehr bei ausgeschaltetem Bildschirm laufen. Erlaube die Hintergrundnutzung in den Akku-Einstellungen der App.',
  },
  notificationsOff: {
    title: 'Mitteilungen sind aus',
    message:
      'Ohne sie wirst du nicht gewarnt, wenn dein Handy die Navigation oder Aufzeichnung beendet. Erlaube Mitteilungen in den App-Einstellungen.',
  },
  startAnyway: 'Trotzdem starten',
  batteryInsufficient:
    'Dein Akku hat noch {{percent}} Prozent und reicht voraussichtlich nicht bis zum Ziel. Lass den Bildschirm aus oder lade dein Handy.',
  stopAlert: {
    channel: 'Warnung bei Unterbrechung',
    guidance: {
      title: 'Navigation unterbrochen',
      body: 'Es kommen keine Ansagen mehr. Öffne Forcella, um fortzusetzen.',
    },
    recording: {
      title: 'Aufzeichnung unterbrochen',
      body: 'Dein bisheriger Weg ist gesichert. Öffne Forcella, um fortzusetzen.',
    },
  },
};
