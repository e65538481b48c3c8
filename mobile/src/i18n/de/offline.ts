import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  title: 'Offline-Gebiete',
  add: 'Gebiet hinzufügen',
  empty: {
    title: 'Noch keine Offline-Gebiete',
    message:
      'Lade ein Gebiet herunter, bevor du aufbrichst. Karte und Navigation funktionieren dort dann auch ohne Empfang.',
  },
  needsConnection: 'Zum Herunterladen brauchst du eine Internetverbindung.',
  needsPro: 'Deine Gebiete bleiben gespeichert, funktionieren offline aber nur mit Pro.',
  damaged: 'Ein Gebiet ist beschädigt. Lösche es und lade es neu herunter.',
  state: {
    queued: 'Wartet',
    waitingForConnection: 'Wartet auf Verbindung',
    downloading: 'Wird geladen',
    paused: 'Pausiert',
    complete: 'Offline verfügbar',
    failed: 'Fehlgeschlagen',
  },
  retryingHint: 'Der Download stockt. Neuer Versuch …',
  failedHint: 'Prüfe Verbindung und Speicherplatz. Was schon geladen ist, bleibt erhalten.',
  progress: '{{percent}} von etwa {{size}}',
  zoomRange: 'Zoom {{minZoom}}–{{maxZoom}}',
  pause: 'Pausieren',
  resume: 'Fortsetzen',
  showOnMap: '{{name}} auf der Karte zeigen',
  delete: {
    label: '{{name}} löschen',
    title: 'Gebiet löschen?',
    message: '„{{name}}“ ist danach nicht mehr offline verfügbar. Deine Routen bleiben erhalten.',
    failed: 'Das Gebiet konnte nicht gelöscht werden. Versuch es noch einmal.',
  },
  layers: {
    title: 'Kartenebenen',
    base: 'Wander- und MTB-Karte',
    baseHint: 'Immer dabei, mit allem für die Navigation',
    slope: 'Hangneigung',
  },
  editor: {
    title: 'Neues Offline-Gebiet',
    hint: 'Karte und Ecken verschieben',
    next: 'Weiter',
    optionsTitle: 'Gebiet herunterladen',
    defaultName: 'Gebiet {{number}}',
    detail: 'Detailgrad',
    lowDetail: 'Unter Zoom {{zoom}} fehlen kleine Wege und Namen.',
    fullDetail: 'Alle Wege und Namen. Über Zoom {{zoom}} werden nur Premium-Karten schärfer.',
    size: 'Größe (ca.)',
    freeSpace: 'Freier Speicher',
    routeFailed: 'Die Route konnte nicht geladen werden',
    estimateFailed: 'Die Größe konnte nicht geschätzt werden.',
    download: 'Herunterladen',
  },
  refusal: {
    tooLarge:
      'Ein Gebiet darf höchstens {{limit}} groß sein. Wähle einen kleineren Ausschnitt oder weniger Details.',
    notEnoughSpace:
      'Auf deinem Handy müssen {{reserve}} frei bleiben. Wähle einen kleineren Ausschnitt oder gib Speicher frei.',
    noMapData: 'Für dieses Gebiet gibt es keine Karte.',
  },
  coverage: {
    full: 'Offline-Karte geladen',
    fullHint: 'Karte und Navigation funktionieren ohne Empfang.',
    coarse: 'Offline-Karte ohne Details',
    coarseHint: 'Lade sie mit allen Wegen und Namen herunter.',
    partial: 'Offline-Karte deckt nur einen Teil ab',
    partialHint: 'Lade die ganze Route herunter.',
    none: 'Keine Offline-Karte',
    noneHint: 'Lade die Karte rund um diese Route herunter.',
  },
  mapNotice: {
    pro: 'Du bist offline. Die Karte zeigt nur heruntergeladene Gebiete.',
    free: 'Du bist offline. Mit Pro kannst du Karten vorab herunterladen.',
  },
};
