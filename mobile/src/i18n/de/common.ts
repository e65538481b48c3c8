import type { common as english } from '../en/common';

export const common: typeof english = {
  tabs: {
    map: 'Karte',
    tours: 'Touren',
    myRoutes: 'Meine Routen',
    settings: 'Einstellungen',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  delete: 'Löschen',
  discard: 'Verwerfen',
  done: 'Fertig',
  loading: 'Wird geladen',
  name: 'Name',
  nameRequired: 'Gib einen Namen ein.',
  navigate: 'Navigieren',
  ok: 'OK',
  pro: 'Pro',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  saveFailed:
    'Das konnte nicht gespeichert werden. Gib Speicherplatz frei und versuch es noch einmal.',
  notAvailableOffline: 'Offline nicht verfügbar',
  date: 'Datum',
  changeDate: 'Datum: {{date}}',
  distance: 'Strecke',
  ascent: 'Aufstieg',
  descent: 'Abstieg',
  duration: 'Dauer',
  estimatedTime: 'Geschätzte Zeit',
  partialElevations:
    'Einige Höhen fehlen, daher sind Werte mit ≥ Mindestwerte. Sie werden ergänzt, sobald sich die Höhen laden lassen.',
  guidanceTime: 'Die Navigation rechnet mit {{duration}}.',
  longerTime: {
    steepDescent: 'Rechne mit {{duration}}: Der Abstieg ist steil.',
    steepAscent: 'Rechne mit {{duration}}: Steil bergauf musst du wohl schieben.',
  },
  elevationProfile: 'Höhenprofil von {{lowest}} bis {{highest}}',
  noElevation: 'Keine Höhendaten',
  activityLabel: 'Aktivität',
  activity: {
    hiking: 'Wandern',
    mountainBiking: 'MTB',
    skiTouring: 'Skitour',
    climbing: 'Klettern',
    walking: 'Spazieren',
    running: 'Laufen',
    cycling: 'Radfahren',
    roadCycling: 'Rennrad',
    nordicWalking: 'Nordic Walking',
    crossCountrySkiing: 'Langlauf',
  },
  profile: {
    hike: 'Wandern',
    mtb: 'MTB',
    road: 'Rennrad',
  },
  location: {
    title: {
      denied: 'Kein Zugriff auf den Standort',
      approximate: 'Genauer Standort ist aus',
      switchedOff: 'Standort ist ausgeschaltet',
    },
    reason: {
      locate: 'Forcella braucht deinen Standort, um zu zeigen, wo du bist.',
      record: 'Forcella braucht deinen Standort, um deinen Weg aufzuzeichnen.',
      navigate: 'Forcella braucht deinen Standort, um dich entlang der Route zu führen.',
    },
    remedy: {
      denied: 'Erlaube den Zugriff in den Systemeinstellungen.',
      approximate:
        'Der ungefähre Standort kann um Kilometer abweichen. Aktiviere den genauen Standort in den Systemeinstellungen.',
      switchedOff: 'Schalte den Standort in den Systemeinstellungen ein.',
    },
    background: {
      title: 'Standort bei ausgeschaltetem Bildschirm',
      message:
        'Forcella nutzt deinen Standort zum Navigieren und Aufzeichnen, auch wenn die App nicht geöffnet oder der Bildschirm aus ist. Dein Weg bleibt auf diesem Handy.',
    },
    openSettings: 'Einstellungen öffnen',
    failed: 'Dein Standort ist gerade nicht verfügbar. Versuch es noch einmal.',
  },
  renderFailure: {
    title: 'Diese Ansicht funktioniert gerade nicht',
    message: 'Deine Daten sind sicher. Navigation und Aufzeichnung laufen weiter.',
    reload: 'Neu laden',
  },
};
