import type { planner as english } from '../en/planner';

export const planner: typeof english = {
  title: 'Route planen',
  editing: 'Du bearbeitest „{{name}}“',
  openFailed: 'Diese Route lässt sich nicht öffnen',
  draftRestored: 'Entwurf wiederhergestellt',
  draftCorrupt: 'Dein letzter Entwurf ließ sich nicht lesen.',
  undo: 'Rückgängig',
  redo: 'Wiederholen',
  startAtPosition: 'Am Standort starten',
  hint: {
    start: 'Tippe auf der Karte deinen Start an',
    next: 'Tippe jetzt dein nächstes Ziel an',
    gestures:
      'Tippe auf die Karte, um einen Punkt anzuhängen, oder auf die Linie, um einen einzufügen. Tippe einen Punkt an, um ihn zu verschieben oder zu löschen.',
  },
  mode: {
    nextSegment: 'Nächster Abschnitt',
    arrivingSegment: 'Weg zu diesem Punkt',
    routed: 'Auf Wegen',
    hand: 'Luftlinie',
  },
  profile: {
    title: 'Routenprofil',
    hike: 'Bevorzugt markierte Wege.',
    mtb: 'Forstwege bergauf, Trails bergab. Meidet Fahrverbote.',
    road: 'Nur befestigte Wege.',
  },
  rules: {
    limit: 'Höchste Schwierigkeit',
    upTo: 'Max. {{grade}}',
    viaFerrata: 'Klettersteig',
    date: 'Tag der Tour',
    dateHint: 'Wege, die an diesem Tag gesperrt sind, werden gemieden.',
  },
  harderWay: {
    grade: 'Der direkte Weg ({{distance}}) führt {{gradeDistance}} durch {{grade}}-Gelände.',
    viaFerrata:
      'Der direkte Weg ({{distance}}) führt {{gradeDistance}} über einen Klettersteig, für den du Set und Helm brauchst.',
    accept: 'Weg nehmen',
  },
  point: {
    name: 'Punkt {{number}}',
    moveHint: 'Zum Verschieben auf die Karte tippen oder halten und ziehen.',
    delete: 'Punkt löschen',
    returnHere: 'Hierher zurück',
  },
  menu: {
    title: 'Routenoptionen',
    closeLoop: 'Runde schließen',
    openLoop: 'Runde öffnen',
    reverse: 'Richtung umkehren',
    clear: 'Alle Punkte löschen',
  },
  notice: {
    offline: 'Du bist offline. Außerhalb deiner Offline-Gebiete gibt es nur Luftlinien.',
    unknownAccess:
      'Dieses Offline-Gebiet stammt aus einer älteren Version. Verbote, Sperren und Schwierigkeiten sind unbekannt, bis du online bist.',
    unrouted_one: 'Ein Abschnitt ist eine Luftlinie und folgt keinem Weg.',
    unrouted_other: '{{count}} Abschnitte sind Luftlinien und folgen keinem Weg.',
    routeNow: 'Wege suchen',
    steep: 'Rot markiert: {{distance}} weglos in Hängen über\u00a035°.',
    pointMoved: 'Punkt {{number}} wurde um {{distance}} auf einen geeigneten Weg verschoben.',
    pointOffPath:
      'Punkt {{number}} liegt {{distance}} abseits geeigneter Wege. Dieses Stück ist eine Luftlinie.',
    draftWriteFailed: 'Dein Entwurf lässt sich nicht sichern. Gib Speicherplatz frei.',
  },
  failure: {
    unavailable: 'Keine Antwort vom Server. Die gepunktete Strecke ist eine Luftlinie.',
    notFoundOffline:
      'In deinen Offline-Gebieten wurde kein Weg gefunden. Die gepunktete Strecke ist eine Luftlinie. Versuch es mit einem Zwischenpunkt.',
    noPathNearby:
      'Bei Punkt {{number}} gibt es im Umkreis von {{distance}} keinen geeigneten Weg. Verschiebe ihn oder wähle Luftlinie.',
    noConnection:
      'Keine Route von Punkt {{from}} zu Punkt {{to}}: Die Wege sind nicht verbunden, zu schwer oder nicht erlaubt.',
    closed:
      '{{closure}}: Von Punkt {{from}} zu Punkt {{to}} führt kein anderer Weg. Wähle einen anderen Tag oder Punkt.',
    legTooLong:
      'Punkt {{from}} und {{to}} liegen über {{distance}} auseinander. Tippe auf die Linie, um einen Punkt einzufügen.',
  },
  save: {
    title: 'Route speichern',
    saveChanges: 'Speichern',
    saveAsNew: 'Als neue Route',
    replace: 'Original ersetzen',
    stillRouting: 'Die Route wird noch berechnet. Gleich kannst du speichern.',
    copyName: '{{name}} (bearbeitet)',
    originalKept: 'Daraus wird eine neue Route. „{{name}}“ bleibt unverändert.',
    failedSegments_one:
      'Für einen Abschnitt wurde kein Weg gefunden. Er wird als Luftlinie gespeichert.',
    failedSegments_other:
      'Für {{count}} Abschnitte wurde kein Weg gefunden. Sie werden als Luftlinien gespeichert.',
  },
  clear: {
    title: 'Alle Punkte löschen?',
    message: 'Du beginnst mit einer leeren Planung. Gespeicherte Routen bleiben unverändert.',
  },
  leave: {
    title: 'Ohne Speichern verlassen?',
    message: 'Du kannst die Planung als Entwurf behalten und später fortsetzen.',
    clearedMessage: 'Du kannst die gelöschten Punkte als Entwurf behalten.',
    keep: 'Entwurf behalten',
  },
  otherDraft: {
    title: 'Du hast noch einen Entwurf',
    message: 'Wenn du diese Route bearbeitest, geht der Entwurf verloren.',
    editMessage: 'Er enthält deine Änderungen an „{{name}}“.',
    continue: 'Entwurf fortsetzen',
    discard: 'Entwurf verwerfen',
  },
};
