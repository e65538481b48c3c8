import type { rerouting as english } from '../en/rerouting';

export const rerouting: typeof english = {
  speech: {
    departure: {
      behind: 'Torna indietro.',
      ahead: 'Prosegui dritto.',
      left: 'Vai a sinistra, verso {{compass}}.',
      right: 'Vai a destra, verso {{compass}}.',
      unknown: 'Parti verso {{compass}}.',
    },
    length: 'Ancora {{distance}} per raggiungere il percorso.',
    offPath: 'Qui non c’è un sentiero adatto. {{position}} È più sicuro tornare sui tuoi passi.',
    noWay:
      'Nessun sentiero adatto riporta al percorso. {{position}} È più sicuro tornare sui tuoi passi.',
    noData:
      'Mancano i dati dei sentieri per il rientro. {{position}} È più sicuro tornare sui tuoi passi.',
    pathlessRoute: '{{position}}',
  },
  status: {
    turnBack: 'Torna indietro',
    departure: 'Parti verso {{compass}}',
    join: 'Raggiungi il percorso',
    connecting: '{{distance}} al percorso',
    returning: 'Fuori percorso · rientro tra {{distance}}',
    straightLine: 'In linea d’aria, verso {{compass}}.',
    distant: 'Lontano dal percorso',
    distantHint: 'Avvicinati per avere indicazioni.',
  },
  problem: {
    offPath: 'Qui non c’è un sentiero adatto.',
    noWay: 'Nessun percorso adatto.',
    noData: 'Mancano i dati dei sentieri.',
    pathlessRoute: 'Qui i sentieri non aiutano.',
    noTrack: 'La tua traccia non riporta al percorso.',
  },
  skips: 'Così salti {{names}}.',
  hut: {
    unconfirmed: 'Il rifugio potrebbe essere chiuso.',
    winterRoom: 'Fuori stagione: solo locale invernale.',
    noWinterRoom: 'Fuori stagione: chiuso, senza locale invernale.',
    unknownWinterRoom: 'Fuori stagione: chiuso, non risulta un locale invernale.',
  },
  oldData: 'I dati dei sentieri sono vecchi: divieti e difficoltà non sono verificati.',
  retrace: 'Ripercorri la traccia',
  openMaps: 'Apri nell’app di mappe',
  noMapsApp: 'Impossibile aprire un’app di mappe. Installane una e riprova.',
  plan: {
    title: 'Cambia programma',
    kind: {
      detour: 'Sentiero chiuso: deviazione',
      start: 'Alla partenza: via sicura più rapida',
      retrace: 'Alla partenza: come all’andata',
      shelter: 'Rifugio o riparo più vicino',
      road: 'Strada o fermata più vicina',
    },
    searching: 'Ricerca in corso…',
    reached: 'Sei già qui.',
    failed: 'La ricerca non è riuscita.',
    usesPathAhead: 'Passa per il sentiero davanti a te.',
    block: 'È chiuso? Evitalo',
    blocked: 'Ora tutte le proposte evitano il tratto davanti a te.',
    onSnow:
      'Con gli sci le proposte seguono solo la tua traccia, forestali e strade. Valuta tu il pericolo di valanghe.',
    accept: 'Segui questo percorso',
    startName: 'Ritorno alla partenza',
    namedStop: 'Fermata {{name}}',
    unnamed: { hut: 'Rifugio', shelter: 'Riparo', stop: 'Fermata', road: 'Strada' },
  },
};
