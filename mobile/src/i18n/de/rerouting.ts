import type { rerouting as english } from '../en/rerouting';

export const rerouting: typeof english = {
  speech: {
    departure: {
      behind: 'Kehre um.',
      ahead: 'Weiter geradeaus.',
      left: 'Nach links, Richtung {{compass}}.',
      right: 'Nach rechts, Richtung {{compass}}.',
      unknown: 'Starte Richtung {{compass}}.',
    },
    length: 'Noch {{distance}} Weg bis zur Route.',
    offPath:
      'Hier gibt es keinen geeigneten Weg. {{position}} Sicherer ist es auf deiner eigenen Spur zurück.',
    noWay:
      'Kein geeigneter Weg führt zurück. {{position}} Sicherer ist es auf deiner eigenen Spur zurück.',
    noData:
      'Für einen Rückweg fehlen die Wegdaten. {{position}} Sicherer ist es auf deiner eigenen Spur zurück.',
    pathlessRoute: '{{position}}',
  },
  status: {
    turnBack: 'Umkehren',
    departure: 'Richtung {{compass}} starten',
    join: 'Weiter zur Route',
    connecting: '{{distance}} bis zur Route',
    returning: 'Abseits · {{distance}} bis zur Route',
    straightLine: 'Luftlinie, Richtung {{compass}}.',
    distant: 'Route weit entfernt',
    distantHint: 'Ansagen erst in der Nähe.',
  },
  problem: {
    offPath: 'Kein geeigneter Weg hier.',
    noWay: 'Kein geeigneter Weg gefunden.',
    noData: 'Wegdaten fehlen.',
    pathlessRoute: 'Wege helfen hier nicht.',
    noTrack: 'Deine Spur führt nicht zurück.',
  },
  skips: 'Ausgelassen: {{names}}.',
  hut: {
    unconfirmed: 'Die Hütte kann geschlossen sein.',
    winterRoom: 'Außerhalb der Saison: nur Winterraum.',
    noWinterRoom: 'Außerhalb der Saison: geschlossen, kein Winterraum.',
    unknownWinterRoom: 'Außerhalb der Saison: geschlossen, kein Winterraum bekannt.',
  },
  oldData: 'Die Wegdaten sind alt: Verbote und Schwierigkeit sind ungeprüft.',
  retrace: 'Auf Spur zurück',
  openMaps: 'Zur Karten-App',
  noMapsApp: 'Keine Karten-App ließ sich öffnen. Installiere eine und versuch es noch einmal.',
  plan: {
    title: 'Plan ändern',
    kind: {
      detour: 'Weg gesperrt: Umleitung',
      start: 'Zum Start: schnellster sicherer Weg',
      retrace: 'Zum Start: denselben Weg zurück',
      shelter: 'Nächste Hütte oder Unterstand',
      road: 'Nächste Straße oder Haltestelle',
    },
    searching: 'Suche läuft …',
    reached: 'Du bist schon dort.',
    failed: 'Die Suche ist fehlgeschlagen.',
    usesPathAhead: 'Führt über den Weg vor dir.',
    block: 'Gesperrt? Umgehen',
    blocked: 'Alle Vorschläge meiden jetzt den Weg vor dir.',
    onSnow:
      'Auf Ski folgen die Vorschläge nur deiner Spur, Forstwegen und Straßen. Beurteile die Lawinengefahr selbst.',
    accept: 'Diesen Weg nehmen',
    startName: 'Zurück zum Start',
    namedStop: 'Haltestelle {{name}}',
    unnamed: { hut: 'Hütte', shelter: 'Unterstand', stop: 'Haltestelle', road: 'Straße' },
  },
};
