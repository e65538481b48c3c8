import type { common as english } from '../en/common';

export const common: typeof english = {
  tabs: {
    map: 'Mappa',
    tours: 'Itinerari',
    myRoutes: 'Percorsi',
    settings: 'Impostazioni',
  },
  back: 'Indietro',
  cancel: 'Annulla',
  clearSearch: 'Cancella la ricerca',
  close: 'Chiudi',
  delete: 'Elimina',
  discard: 'Scarta',
  done: 'Fatto',
  loading: 'Caricamento',
  name: 'Nome',
  nameRequired: 'Inserisci un nome.',
  navigate: 'Naviga',
  ok: 'OK',
  pro: 'Pro',
  retry: 'Riprova',
  save: 'Salva',
  saveFailed: 'Salvataggio non riuscito. Libera spazio sul telefono e riprova.',
  notAvailableOffline: 'Non disponibile offline',
  date: 'Data',
  changeDate: 'Data: {{date}}',
  distance: 'Distanza',
  ascent: 'Salita',
  descent: 'Discesa',
  duration: 'Durata',
  estimatedTime: 'Tempo stimato',
  partialElevations:
    'Mancano alcune quote, quindi i valori con ≥ sono minimi. Si aggiornano appena le quote sono disponibili.',
  guidanceTime:
    'In base alla pendenza, la navigazione prevede {{duration}}.',
  longerTime: {
    steepDescent: 'Calcola {{duration}}: la discesa ripida richiede più tempo del previsto.',
    steepAscent: 'Calcola {{duration}}: sulle salite ripide potresti dover spingere.',
  },
  elevationProfile: 'Profilo altimetrico da {{lowest}} a {{highest}}',
  noElevation: 'Nessun dato di quota',
  activityLabel: 'Attività',
  activity: {
    hiking: 'Escursionismo',
    mountainBiking: 'MTB',
    skiTouring: 'Scialpinismo',
    climbing: 'Arrampicata',
    walking: 'Passeggiata',
    running: 'Corsa',
    cycling: 'Cicloturismo',
    roadCycling: 'Bici da corsa',
    nordicWalking: 'Nordic walking',
    crossCountrySkiing: 'Sci di fondo',
  },
  profile: {
    hike: 'A piedi',
    mtb: 'MTB',
    road: 'Bici da corsa',
  },
  location: {
    title: {
      denied: 'Accesso alla posizione negato',
      approximate: 'Posizione esatta disattivata',
      switchedOff: 'Localizzazione disattivata',
    },
    reason: {
      locate: 'Forcella ha bisogno della tua posizione per mostrarti dove sei.',
      record: 'Forcella ha bisogno della tua posizione per registrare la traccia.',
      navigate: 'Forcella ha bisogno della tua posizione per guidarti lungo il percorso.',
    },
    remedy: {
      denied: 'Consenti l’accesso nelle impostazioni di sistema.',
      approximate:
        'La posizione approssimativa può sbagliare di chilometri. Attiva quella esatta nelle impostazioni di sistema.',
      switchedOff: 'Attiva la localizzazione nelle impostazioni di sistema.',
    },
    background: {
      title: 'Posizione a schermo spento',
      message:
        'Forcella usa la tua posizione per navigare e registrare anche quando l’app non è in uso o lo schermo è spento. La traccia resta su questo telefono.',
    },
    openSettings: 'Apri le impostazioni',
    failed: 'La tua posizione non è disponibile al momento. Riprova.',
  },
  renderFailure: {
    title: 'Questa schermata si è bloccata',
    message: 'I tuoi dati sono al sicuro. Navigazione e registrazione continuano.',
    reload: 'Ricarica',
  },
};
