import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  title: 'Aree offline',
  add: 'Aggiungi area',
  empty: {
    title: 'Ancora nessuna area offline',
    message:
      'Scarica un’area prima di partire. Mappa e indicazioni funzioneranno anche senza campo.',
  },
  needsConnection: 'Per scaricare un’area serve una connessione.',
  needsPro: 'Le tue aree restano salvate, ma offline funzionano solo con Pro.',
  damaged: 'Un’area è danneggiata. Eliminala e scaricala di nuovo.',
  state: {
    queued: 'In attesa',
    waitingForConnection: 'In attesa di connessione',
    downloading: 'Download in corso',
    paused: 'In pausa',
    complete: 'Disponibile offline',
    failed: 'Download non riuscito',
  },
  retryingHint: 'Il download si è fermato. Nuovo tentativo…',
  failedHint:
    'Controlla la connessione e lo spazio libero. Ciò che hai già scaricato resta salvato.',
  progress: '{{percent}} di circa {{size}}',
  zoomRange: 'Zoom {{minZoom}}–{{maxZoom}}',
  pause: 'Pausa',
  resume: 'Riprendi',
  showOnMap: 'Mostra {{name}} sulla mappa',
  delete: {
    label: 'Elimina {{name}}',
    title: 'Eliminare l’area?',
    message: '«{{name}}» non sarà più disponibile offline. I tuoi percorsi restano salvati.',
    failed: 'Impossibile eliminare l’area. Riprova.',
  },
  layers: {
    title: 'Livelli della mappa',
    base: 'Mappa escursionistica e MTB',
    baseHint: 'Sempre inclusa, con tutto ciò che serve per navigare',
    slope: 'Pendenza',
  },
  editor: {
    title: 'Nuova area offline',
    hint: 'Sposta la mappa e trascina gli angoli.',
    next: 'Continua',
    optionsTitle: 'Scarica area',
    defaultName: 'Area {{number}}',
    detail: 'Dettaglio',
    lowDetail: 'Sotto lo zoom {{zoom}} mancano sentieri minori e nomi.',
    fullDetail:
      'Tutti i sentieri e i nomi. Oltre lo zoom {{zoom}} migliorano solo le mappe premium.',
    size: 'Dimensione stimata',
    freeSpace: 'Spazio libero',
    routeFailed: 'Impossibile caricare il percorso',
    estimateFailed: 'Impossibile stimare la dimensione.',
    download: 'Scarica',
  },
  refusal: {
    tooLarge:
      'Un’area può occupare al massimo {{limit}}. Scegli una zona più piccola o meno dettaglio.',
    notEnoughSpace:
      'Sul telefono devono restare liberi {{reserve}}. Scegli una zona più piccola o libera spazio.',
    noMapData: 'Per questa zona non c’è una mappa.',
  },
  coverage: {
    full: 'Mappa offline scaricata',
    fullHint: 'Mappa e indicazioni funzionano senza campo.',
    coarse: 'Mappa offline poco dettagliata',
    coarseHint: 'Scaricala con tutti i sentieri e i nomi.',
    partial: 'La mappa offline copre solo una parte',
    partialHint: 'Scarica l’intero percorso.',
    none: 'Nessuna mappa offline',
    noneHint: 'Scarica la mappa attorno a questo percorso.',
  },
  mapNotice: {
    pro: 'Sei offline. La mappa mostra solo le aree scaricate.',
    free: 'Sei offline. Con Pro puoi scaricare le mappe in anticipo.',
  },
};
