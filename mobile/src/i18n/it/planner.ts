import type { planner as english } from '../en/planner';

export const planner: typeof english = {
  title: 'Pianifica un percorso',
  editing: 'Stai modificando «{{name}}»',
  openFailed: 'Impossibile aprire questo percorso',
  draftRestored: 'Bozza ripristinata',
  draftCorrupt: 'Impossibile leggere la tua ultima bozza.',
  undo: 'Annulla modifica',
  redo: 'Ripeti modifica',
  startAtPosition: 'Parti dalla mia posizione',
  hint: {
    start: 'Tocca la mappa per scegliere la partenza',
    next: 'Ora tocca dove vuoi andare',
    gestures:
      'Tocca la mappa per aggiungere un punto o la linea per inserirne uno. Tocca un punto per spostarlo o eliminarlo.',
  },
  mode: {
    nextSegment: 'Prossimo tratto',
    arrivingSegment: 'Tratto fino a questo punto',
    routed: 'Assistito',
    hand: 'A mano',
  },
  profile: {
    title: 'Profilo del percorso',
    hike: 'Preferisce i sentieri segnati.',
    mtb: 'Sterrate in salita, trail in discesa, senza divieti.',
    road: 'Solo strade asfaltate.',
  },
  rules: {
    limit: 'Difficoltà massima',
    upTo: 'Max {{grade}}',
    viaFerrata: 'Ferrata',
    date: 'Giorno dell’uscita',
    dateHint: 'I tratti chiusi in quel giorno vengono evitati.',
  },
  harderWay: {
    grade: 'La via diretta ({{distance}}) ha {{gradeDistance}} di {{grade}}.',
    viaFerrata:
      'La via diretta ({{distance}}) ha {{gradeDistance}} di ferrata, per cui servono set e casco.',
    accept: 'Usala',
  },
  point: {
    name: 'Punto {{number}}',
    moveHint: 'Per spostarlo tocca la mappa, o tienilo premuto e trascinalo.',
    delete: 'Elimina punto',
    returnHere: 'Ritorna a questo punto',
  },
  menu: {
    title: 'Opzioni del percorso',
    closeLoop: 'Chiudi l’anello',
    openLoop: 'Apri l’anello',
    reverse: 'Inverti la direzione',
    clear: 'Elimina tutti i punti',
  },
  notice: {
    offline: 'Sei offline. Fuori dalle aree scaricate le linee sono rette.',
    unknownAccess:
      'Quest’area è stata scaricata con una versione precedente. Divieti, chiusure e difficoltà restano ignoti finché non sei online.',
    unrouted_one: 'Un tratto è in linea retta e non segue alcun sentiero.',
    unrouted_other: '{{count}} tratti sono in linea retta e non seguono alcun sentiero.',
    routeNow: 'Cerca sentieri',
    steep: 'In rosso: {{distance}} senza sentiero su pendii oltre i\u00a035°.',
    pointMoved: 'Il punto {{number}} è stato spostato di {{distance}} su un percorso adatto.',
    pointOffPath:
      'Il punto {{number}} dista {{distance}} da un percorso adatto. Quel tratto è in linea retta.',
    draftWriteFailed: 'Impossibile salvare la bozza. Libera un po’ di spazio.',
  },
  failure: {
    unavailable: 'Il server non risponde: il tratto punteggiato è in linea retta.',
    notFoundOffline:
      'Nessun percorso trovato nelle aree scaricate: il tratto punteggiato è in linea retta. Prova con un punto intermedio.',
    noPathNearby:
      'Nessun percorso adatto entro {{distance}} dal punto {{number}}. Spostalo o traccia questo tratto a mano.',
    noConnection:
      'Nessun percorso dal punto {{from}} al punto {{to}}: i sentieri sono scollegati, troppo difficili o vietati.',
    closed:
      '{{closure}}: nessun’altra via porta dal punto {{from}} al punto {{to}}. Scegli un altro giorno o un altro punto.',
    legTooLong:
      'I punti {{from}} e {{to}} distano più di {{distance}}. Tocca la linea per inserire un punto intermedio.',
  },
  save: {
    title: 'Salva percorso',
    saveChanges: 'Salva le modifiche',
    saveAsNew: 'Salva come nuovo',
    replace: 'Sostituisci l’originale',
    stillRouting: 'Il calcolo del percorso è ancora in corso. Potrai salvare tra un attimo.',
    copyName: '{{name}} (modificato)',
    originalKept: 'Verrà creato un nuovo percorso. «{{name}}» resta invariato.',
    failedSegments_one: 'Un tratto non è stato calcolato e viene salvato in linea retta.',
    failedSegments_other:
      '{{count}} tratti non sono stati calcolati e vengono salvati in linea retta.',
  },
  clear: {
    title: 'Eliminare tutti i punti?',
    message: 'Ricominci da zero. I percorsi salvati restano invariati.',
  },
  leave: {
    title: 'Uscire senza salvare?',
    message: 'Puoi tenere questo percorso come bozza e continuare più tardi.',
    clearedMessage: 'Puoi tenere come bozza i punti che hai eliminato.',
    keep: 'Tieni la bozza',
  },
  otherDraft: {
    title: 'Hai una bozza non salvata',
    message: 'Se modifichi questo percorso, la bozza andrà persa.',
    editMessage: 'Contiene le tue modifiche a «{{name}}».',
    continue: 'Continua la bozza',
    discard: 'Scarta la bozza',
  },
};
