import type { routes as english } from '../en/routes';

export const routes: typeof english = {
  routesTab: 'Routen',
  poisTab: 'POIs',
  search: 'Suchen',
  noMatch: 'Keine Treffer für deine Suche',
  empty: 'Noch keine Routen – plane, importiere oder zeichne eine auf',
  plan: 'Route planen',
  loadFailed: 'Deine gespeicherten Daten konnten nicht gelesen werden',
  corruptItems_one: '{{count}} Eintrag ließ sich nicht lesen.',
  corruptItems_other: '{{count}} Einträge ließen sich nicht lesen.',
  repair: {
    action: 'Reparieren',
    routeName: 'Gerettete Route',
    recovered: 'Wieder in deiner Liste als „{{name}}“',
    failed:
      'Die Reparatur hat nicht geklappt. Starte dein Handy neu, prüfe den freien Speicher und versuch es noch einmal.',
    deletesMoments: 'Momente und Fotos einer Route werden mitgelöscht.',
    deleteTitle_one: '{{count}} beschädigten Eintrag löschen?',
    deleteTitle_other: '{{count}} beschädigte Einträge löschen?',
    deleteMessage_one:
      'Diese Version von Forcella kann ihn nicht retten. Ist er in einem deiner Backups, kannst du ihn von dort zurückholen.',
    deleteMessage_other:
      'Diese Version von Forcella kann sie nicht retten. Sind sie in einem deiner Backups, kannst du sie von dort zurückholen.',
  },
  moreActions: 'Weitere Aktionen für {{name}}',
  showOnMap: 'Auf der Karte zeigen',
  hideFromMap: 'Auf der Karte ausblenden',
  onMap: 'Auf der Karte',
  rename: 'Umbenennen',
  renameHint: 'Name und Aktivität',
  poi: {
    edit: 'Umbenennen oder bearbeiten',
    empty: 'Noch keine POIs',
    emptyHint:
      'Tippe lange auf die Karte, um eine Quelle, eine Hütte oder einen Parkplatz zu markieren.',
    openMap: 'Karte öffnen',
    newTitle: 'Neuer POI',
    editTitle: 'POI bearbeiten',
    categoryLabel: 'Kategorie',
    category: {
      viewpoint: 'Aussicht',
      hut: 'Hütte',
      water: 'Wasser',
      parking: 'Parkplatz',
      danger: 'Gefahr',
      other: 'Sonstiges',
    },
    note: 'Notiz',
    coordinates: 'Koordinaten',
    invalidCoordinates: 'Gib Breite und Länge ein, zum Beispiel 46.5123, 11.7612.',
  },
  discardChanges: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
  },
  filter: {
    type: 'Art',
    all: 'Alle',
    reset: 'Alle anzeigen',
  },
  sort: {
    title: 'Sortieren nach',
    date: 'Datum',
    name: 'Name',
    distance: 'Strecke',
    ascent: 'Aufstieg',
    category: 'Kategorie',
  },
  type: {
    planned: 'Geplant',
    recorded: 'Aufgezeichnet',
    imported: 'Importiert',
    saved: 'Gespeichert',
  },
  delete: {
    title: '„{{name}}“ löschen?',
    message: 'Das lässt sich nicht rückgängig machen.',
    recordingMessage:
      'Die Momente und Fotos dazu werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
  detail: {
    title: 'Route',
    edit: 'Im Planer bearbeiten',
    missing: 'Diese Route wurde gelöscht',
    corrupt: 'Diese Route lässt sich nicht öffnen',
    readFailureHint:
      'Dein Handy konnte sie gerade nicht lesen. Versuch es noch einmal oder starte dein Handy neu.',
    corruptHint:
      'Vielleicht ist sie beschädigt oder braucht eine neuere Version von Forcella. Sie bleibt auf deinem Handy, bis du sie löschst. Ist sie in einem deiner Backups, spiel es ein, um sie zu reparieren.',
  },
  turnPoints: {
    message:
      'Diese Route hat nur {{pointCount}} Punkte, dazwischen Luftlinien. Auf dem echten Weg wärst du abseits der Route.',
    action: 'Wegen folgen',
  },
  moment: {
    unreadable_one: '{{count}} Moment ließ sich nicht lesen. Er bleibt auf deinem Handy.',
    unreadable_other: '{{count}} Momente ließen sich nicht lesen. Sie bleiben auf deinem Handy.',
    editNote: 'Notiz bearbeiten',
    sharePhoto: 'Foto teilen',
    shareFailed: 'Das Foto ließ sich nicht teilen. Versuch es noch einmal.',
  },
  export: {
    action: 'GPX exportieren',
    title: 'Exportieren',
    allPois: 'Alle POIs exportieren',
    everything: 'Alles exportieren',
    everythingHint:
      'Alle Routen, Momente und POIs als GPX, für andere Apps. Fotos sind nicht enthalten.',
    failed:
      'Der Export hat nicht geklappt. Prüfe den freien Speicher deines Handys und versuch es noch einmal.',
    incomplete_one: '{{count}} Eintrag ließ sich nicht lesen und fehlt im Export.',
    incomplete_other: '{{count}} Einträge ließen sich nicht lesen und fehlen im Export.',
  },
  import: {
    action: 'GPX importieren',
    running: 'Import läuft',
    done: 'Importiert: {{items}}',
    routeCount_one: '{{count}} Route',
    routeCount_other: '{{count, number}} Routen',
    poiCount_one: '{{count}} POI',
    poiCount_other: '{{count, number}} POIs',
    skipped: {
      title: 'Ohne fehlerhafte Werte importiert',
      message:
        'Diese Werte wurden weggelassen, damit Strecke und Zahlen stimmen. Deine Datei bleibt unverändert.',
      pointCount_one: '{{count}} Punkt',
      pointCount_other: '{{count, number}} Punkte',
      elevationCount_one: '{{count}} Höhenangabe',
      elevationCount_other: '{{count, number}} Höhenangaben',
      timeCount_one: '{{count}} Zeitangabe',
      timeCount_other: '{{count, number}} Zeitangaben',
      noisyProfileCount_one: 'Falsche Anstiege in {{count}} Route',
      noisyProfileCount_other: 'Falsche Anstiege in {{count, number}} Routen',
      reason: {
        pointCount: 'Ohne gültige Position oder weit abseits der Strecke',
        elevationCount: 'Unlesbar oder unplausibel. Geländehöhen füllen die Lücken.',
        timeCount: 'Unlesbar oder unplausibel',
        noisyProfileCount: 'Die Höhe schwankte stark, daher wurde das Profil geglättet.',
      },
    },
    duplicates: {
      title: 'Schon in deinen Routen',
      message: 'Aus „{{fileName}}“ hast du schon:',
      skip: 'Duplikate auslassen',
      importAgain: 'Erneut importieren',
    },
    failed: 'Nicht importiert',
    invalid: 'Die Datei ist kein gültiges GPX',
    cause: {
      tooLarge: 'Die Datei ist größer als 20 MB',
      tooManyPoints: 'Die Datei hat mehr als 100.000 Punkte',
      empty: 'Die Datei hat keine Tracks, Routen oder Wegpunkte',
      unreadable: 'Die Datei ließ sich nicht öffnen',
      notSaved: 'Die Datei ließ sich nicht speichern',
    },
    remedy: {
      notGpx: 'Exportiere die Tour in der App, aus der sie stammt, als GPX.',
      truncated: 'Das Ende der Datei fehlt. Lade sie noch einmal herunter oder exportiere sie neu.',
      malformed: 'Sie ist bei „{{received}}“ beschädigt. Exportiere sie neu.',
      invalidEncoding:
        'Sie ist kein Text in {{received}}. Entpacke sie, falls sie ein Archiv ist, oder speichere sie neu als GPX in UTF-8.',
      invalidCoordinate:
        'Die meisten Punkte haben keine gültige Position, etwa {{received}}. Exportiere die Datei noch einmal in Dezimalgrad.',
      ambiguousElevation:
        'Die Höhe „{{received}}“ ist mehrdeutig. Speichere die Datei mit Dezimalpunkt und ohne Tausenderzeichen.',
      entityDeclaration:
        'Sie definiert eigene XML-Entitäten, die GPX nicht kennt. Exportiere sie neu.',
      tooDeep: 'Die Elemente der Datei sind zu tief verschachtelt. Exportiere sie neu.',
      tooLarge: 'Exportiere die Tracks einzeln oder ohne Sensordaten.',
      tooManyPoints: 'Teile sie in Etappen auf oder exportiere sie mit weniger Punkten.',
      empty: 'Prüfe die Tour in der App, aus der sie stammt, und exportiere sie neu.',
      unreadable: 'Lade sie auf dein Handy und versuch es noch einmal.',
      notSaved: 'Gib Speicher auf deinem Handy frei und versuch es noch einmal.',
    },
  },
};
