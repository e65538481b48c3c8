import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  pro: {
    free: 'Offline-Karten, 3D, Sonne und Hangneigung',
    active: 'Freigeschaltet. Danke!',
  },
  general: 'Allgemein',
  language: 'Sprache',
  systemLanguage: 'Systemsprache',
  units: 'Einheiten',
  unitSystem: {
    metric: 'Metrisch (km, m)',
    imperial: 'Imperial (mi, ft)',
  },
  defaultProfile: 'Standardprofil',
  navigation: 'Navigation',
  guidanceMode: 'Ansagen',
  keepScreenOnHint: 'Während der Navigation',
  backgroundLocation: 'Standort im Hintergrund',
  backgroundLocationHint: 'Navigieren und aufzeichnen, wenn der Bildschirm aus ist',
  data: 'Auf diesem Handy',
  about: 'Hilfe und Info',
  version: 'Forcella {{version}}',
  mail: {
    feedback: 'Feedback senden',
    feedbackHint: 'Wünsche, Anmerkungen und Fehler',
    feedbackSubject: 'Feedback zu Forcella',
    noAppTitle: 'Keine Mail-App gefunden',
    noAppMessage: 'Schreib an {{address}} und nenne die Version {{version}}.',
    copy: 'Adresse kopieren',
    copied: 'Adresse kopiert',
    log: {
      title: 'Fehlerprotokoll anhängen?',
      message:
        'Es hilft uns bei der Fehlersuche. Es nennt Zeit und Art technischer Fehler, aber keine Standorte, Namen oder Notizen. Du kannst es vor dem Senden in der E-Mail lesen.',
      attach: 'Protokoll anhängen',
      omit: 'Ohne Protokoll',
    },
  },
  unreadable: {
    settings: 'Deine Einstellungen ließen sich nicht lesen. Es gelten die Standardwerte.',
    tours: 'Einige deiner geladenen Touren oder Bewertungen ließen sich nicht lesen.',
    regions: 'Deine Offline-Gebiete ließen sich nicht lesen. Sie bleiben auf deinem Handy.',
  },
  storage: {
    title: 'Speicherplatz',
    used: 'Von Forcella belegt',
    free: 'Frei',
    routes: 'Routen und POIs',
    photos: 'Fotos',
    tours: 'Geladene Touren',
    regions: 'Offline-Karten',
    guidance: 'Abzweigungen und Höhendaten',
    failed: 'Der Speicherplatz ließ sich nicht ermitteln',
    cache: {
      clear: 'Cache leeren',
      hint: 'Daten, die keine Route braucht',
      empty: 'Der Cache ist leer',
      confirmTitle: 'Cache leeren?',
      confirmMessage:
        'Deine Routen, geladenen Touren und Offline-Gebiete behalten alles, was sie brauchen.',
      failed: 'Der Cache ließ sich nicht leeren. Versuch es noch einmal.',
    },
  },
  legacy: {
    title: 'Alte Lizenz',
    heading: 'Deine alte Lizenz zählt weiter',
    intro:
      'Hast du eine Lizenz für eine frühere Version, schickt dir der Support einen Gutschein für diese. Deine alte Version behältst du.',
    request: {
      title: 'Schreib dem Support',
      text: 'Häng den Kaufbeleg oder Lizenzschlüssel deiner alten Version an.',
    },
    receive: {
      title: 'Du bekommst einen Gutschein',
      text: 'Die Antwort enthält einen Code für den Store deines Handys.',
    },
    redeem: {
      title: 'Lös ihn ein',
      text: 'Öffne Forcella Pro in den Einstellungen und tippe auf „Code einlösen“.',
    },
    action: 'Gutschein anfordern',
    subject: 'Gutschein für meine alte Lizenz',
  },
  privacy: {
    title: 'Datenschutz',
    heading: 'Deine Daten bleiben bei dir',
    intro: 'Forcella hat kein Konto, keine Werbung, keine Analyse und kein Tracking.',
    device: {
      title: 'Nur auf diesem Handy',
      text: 'Routen, Aufzeichnungen, Fotos, POIs und Bewertungen. Sie sind auch in keinem Cloud-Backup: Speichere in den Einstellungen ein Backup, bevor du das Handy wechselst.',
    },
    server: {
      title: 'An unseren Server',
      text: '• Anfragen nach Kartenkacheln, auch entlang deiner gespeicherten Routen und Aufzeichnungen\n• Touren- und Ortssuchen mit ihrer ungefähren Gegend oder dem gewählten öffentlichen Ort\n• Die genauen Punkte, zwischen denen du eine Route planst\n\nDie Anfragen enthalten keine Kennung, und der Server protokolliert weder Adressen noch Positionen oder Suchtexte.',
    },
    store: {
      title: 'Über den Store',
      text: 'Deinen Kauf wickelt Apple oder Google ab. Für Premium-Karten prüft unser Server den Kaufbeleg und speichert nichts.',
    },
  },
  licences: {
    title: 'Lizenzen und Quellen',
    data: 'Kartendaten',
    osm: 'Karten, Wege und kartierte Touren. Open Database License.',
    elevation: 'Höhendaten',
    software: 'Software, Schriften und Symbole',
    linkFailed: 'Keine App auf diesem Handy öffnet Webseiten.',
  },
};
