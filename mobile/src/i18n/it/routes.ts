import type { routes as english } from '../en/routes';

export const routes: typeof english = {
  routesTab: 'Percorsi',
  poisTab: 'POI',
  search: 'Cerca',
  noMatch: 'Nessun risultato per la tua ricerca',
  empty: 'Ancora nessun percorso – pianifica, registra o importa il primo',
  plan: 'Pianifica un percorso',
  loadFailed: 'Impossibile leggere i tuoi dati salvati',
  corruptItems_one:
    '{{count}} elemento è danneggiato o richiede una versione più recente di Forcella. Resta sul tuo telefono.',
  corruptItems_other:
    '{{count}} elementi sono danneggiati o richiedono una versione più recente di Forcella. Restano sul tuo telefono.',
  moreActions: 'Altre azioni per {{name}}',
  showOnMap: 'Mostra sulla mappa',
  hideFromMap: 'Nascondi dalla mappa',
  onMap: 'Sulla mappa',
  rename: 'Rinomina',
  renameHint: 'Nome e attività',
  poi: {
    edit: 'Rinomina o modifica',
    empty: 'Ancora nessun POI',
    emptyHint: 'Tieni premuto sulla mappa per segnare una sorgente, un rifugio o un parcheggio.',
    openMap: 'Apri la mappa',
    newTitle: 'Nuovo POI',
    editTitle: 'Modifica POI',
    categoryLabel: 'Categoria',
    category: {
      viewpoint: 'Belvedere',
      hut: 'Rifugio',
      water: 'Acqua',
      parking: 'Parcheggio',
      danger: 'Pericolo',
      other: 'Altro',
    },
    note: 'Nota',
    coordinates: 'Coordinate',
    invalidCoordinates: 'Inserisci latitudine e longitudine, ad esempio 46.5123, 11.7612.',
  },
  discardChanges: {
    title: 'Scartare le modifiche?',
    message: 'I dati che hai inserito non sono ancora salvati.',
  },
  filter: {
    type: 'Tipo',
    all: 'Qualsiasi',
    reset: 'Mostra tutto',
  },
  sort: {
    title: 'Ordina per',
    date: 'Data',
    name: 'Nome',
    distance: 'Distanza',
    ascent: 'Salita',
    category: 'Categoria',
  },
  type: {
    planned: 'Pianificato',
    recorded: 'Registrato',
    imported: 'Importato',
    saved: 'Salvato',
  },
  delete: {
    title: 'Eliminare «{{name}}»?',
    message: 'L’operazione non si può annullare.',
    recordingMessage:
      'Verranno eliminati anche i suoi momenti e le foto. L’operazione non si può annullare.',
  },
  detail: {
    title: 'Percorso',
    edit: 'Modifica il percorso',
    missing: 'Questo percorso è stato eliminato',
    corrupt: 'Impossibile aprire questo percorso',
    corruptHint:
      'Forse è danneggiato o richiede una versione più recente di Forcella. Resta sul tuo telefono finché non lo elimini.',
  },
  turnPoints: {
    message:
      'Questo percorso ha solo {{pointCount}} punti, uniti in linea d’aria. Sul sentiero vero riceveresti avvisi di fuori percorso.',
    action: 'Segui i sentieri',
  },
  moment: {
    editNote: 'Modifica la nota',
    sharePhoto: 'Condividi la foto',
    shareFailed: 'Impossibile condividere la foto. Riprova.',
  },
  export: {
    action: 'Esporta GPX',
    title: 'Esporta',
    allPois: 'Esporta tutti i POI',
    everything: 'Esporta tutto',
    everythingHint:
      'Tutti i percorsi, i momenti e i POI in GPX, per altre app. Le foto non sono incluse.',
    failed: 'Esportazione non riuscita. Controlla lo spazio libero sul telefono e riprova.',
    incomplete_one: '{{count}} percorso danneggiato non è stato esportato.',
    incomplete_other: '{{count}} percorsi danneggiati non sono stati esportati.',
  },
  import: {
    action: 'Importa GPX',
    running: 'Importazione in corso',
    done: 'Importazione riuscita: {{items}}',
    routeCount_one: '{{count}} percorso',
    routeCount_other: '{{count, number}} percorsi',
    poiCount_one: '{{count}} POI',
    poiCount_other: '{{count, number}} POI',
    skipped: {
      title: 'Importato senza i valori errati',
      message:
        'Questi valori sono stati esclusi, così traccia e dati sono corretti. Il tuo file resta invariato.',
      pointCount_one: '{{count}} punto',
      pointCount_other: '{{count, number}} punti',
      elevationCount_one: '{{count}} quota',
      elevationCount_other: '{{count, number}} quote',
      timeCount_one: '{{count}} orario',
      timeCount_other: '{{count, number}} orari',
      noisyProfileCount_one: 'False salite in {{count}} percorso',
      noisyProfileCount_other: 'False salite in {{count, number}} percorsi',
      reason: {
        pointCount: 'Posizione non valida o lontana dalla traccia',
        elevationCount: 'Valori illeggibili o inverosimili, sostituiti dalle quote del terreno',
        timeCount: 'Valori illeggibili o inverosimili',
        noisyProfileCount: 'La quota oscillava molto: il profilo è stato smussato.',
      },
    },
    duplicates: {
      title: 'Già nei tuoi percorsi',
      message: 'Di «{{fileName}}» hai già:',
      skip: 'Salta i duplicati',
      importAgain: 'Importa di nuovo',
    },
    failed: 'Importazione non riuscita',
    invalid: 'Il file non è un GPX valido',
    cause: {
      tooLarge: 'Il file supera i 20 MB',
      tooManyPoints: 'Il file ha più di 100.000 punti',
      empty: 'Il file non contiene tracce, percorsi o waypoint',
      unreadable: 'Impossibile aprire il file',
      notSaved: 'Impossibile salvare il file',
    },
    remedy: {
      notGpx: 'Esporta l’itinerario in formato GPX dall’app da cui proviene.',
      truncated: 'Manca la parte finale. Scaricalo o esportalo di nuovo.',
      malformed: 'È danneggiato in corrispondenza di «{{received}}». Esportalo di nuovo.',
      invalidEncoding:
        'Non è un testo in {{received}}. Estrailo se è un archivio, oppure salvalo di nuovo come GPX in UTF-8.',
      invalidCoordinate:
        'La maggior parte dei punti non ha una posizione valida, ad esempio {{received}}. Esportalo di nuovo in gradi decimali.',
      ambiguousElevation:
        'La quota «{{received}}» è ambigua. Salva il file con il punto decimale e senza separatore delle migliaia.',
      entityDeclaration:
        'Definisce entità XML proprie, che il GPX non prevede. Esportalo di nuovo.',
      tooDeep: 'I suoi elementi hanno troppi livelli. Esportalo di nuovo.',
      tooLarge: 'Esporta le tracce una alla volta o senza i dati dei sensori.',
      tooManyPoints: 'Dividilo in tappe o esportalo con meno punti.',
      empty: 'Controlla l’itinerario nell’app da cui proviene ed esportalo di nuovo.',
      unreadable: 'Scaricalo sul telefono e riprova.',
      notSaved: 'Libera spazio sul telefono e riprova.',
    },
  },
};
