import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  pro: {
    free: 'Mappe offline, 3D, sole e pendenza',
    active: 'Attivo. Grazie!',
  },
  general: 'Generali',
  language: 'Lingua',
  systemLanguage: 'Lingua di sistema',
  units: 'Unità di misura',
  unitSystem: {
    metric: 'Metriche (km, m)',
    imperial: 'Imperiali (mi, ft)',
  },
  defaultProfile: 'Profilo predefinito',
  navigation: 'Navigazione',
  guidanceMode: 'Indicazioni',
  keepScreenOnHint: 'Durante la navigazione',
  backgroundLocation: 'Posizione in background',
  backgroundLocationHint: 'Naviga e registra a schermo spento',
  data: 'Su questo telefono',
  about: 'Aiuto e informazioni',
  version: 'Forcella {{version}}',
  mail: {
    feedback: 'Invia un feedback',
    feedbackHint: 'Suggerimenti, commenti e segnalazioni',
    feedbackSubject: 'Feedback su Forcella',
    noAppTitle: 'Nessuna app di posta trovata',
    noAppMessage: 'Scrivi a {{address}} indicando la versione {{version}}.',
    copy: 'Copia l’indirizzo',
    copied: 'Indirizzo copiato',
    log: {
      title: 'Allegare il registro degli errori?',
      message:
        'Ci aiuta a trovare i problemi. Elenca ora e tipo degli errori tecnici, senza posizioni, nomi o note. Puoi leggerlo nell’e-mail prima di inviarla.',
      attach: 'Allega il registro',
      omit: 'Scrivi senza registro',
    },
  },
  unreadable: {
    settings: 'Impossibile leggere le tue impostazioni. Valgono quelle predefinite.',
    tours: 'Impossibile leggere alcuni itinerari scaricati o alcune valutazioni.',
    regions: 'Impossibile leggere le tue aree offline. Restano sul tuo telefono.',
  },
  storage: {
    title: 'Spazio occupato',
    used: 'Usato da Forcella',
    free: 'Libero',
    routes: 'Percorsi e POI',
    photos: 'Foto',
    tours: 'Itinerari scaricati',
    regions: 'Mappe offline',
    guidance: 'Bivi e quote',
    failed: 'Impossibile calcolare lo spazio',
    cache: {
      clear: 'Svuota la cache',
      hint: 'Dati che nessun percorso usa',
      empty: 'La cache è vuota',
      confirmTitle: 'Svuotare la cache?',
      confirmMessage:
        'I tuoi percorsi, gli itinerari scaricati e le aree offline conservano tutto ciò che serve.',
      failed: 'Impossibile svuotare la cache. Riprova.',
    },
  },
  legacy: {
    title: 'Vecchia licenza',
    heading: 'La tua vecchia licenza vale ancora',
    intro:
      'Se hai la licenza di una versione precedente, l’assistenza ti invia un buono per questa. La vecchia versione resta tua.',
    request: {
      title: 'Scrivi all’assistenza',
      text: 'Allega la ricevuta o la chiave di licenza della vecchia versione.',
    },
    receive: {
      title: 'Ricevi il buono',
      text: 'La risposta contiene un codice per lo store del tuo telefono.',
    },
    redeem: {
      title: 'Usa il codice',
      text: 'Apri Forcella Pro nelle impostazioni e tocca «Usa un codice».',
    },
    action: 'Richiedi un buono',
    subject: 'Buono per la mia vecchia licenza',
  },
  privacy: {
    title: 'Privacy',
    heading: 'I tuoi dati restano a te',
    intro: 'Forcella non ha account, pubblicità, analisi né tracciamento.',
    device: {
      title: 'Solo su questo telefono',
      text: 'Percorsi, registrazioni, foto, POI e valutazioni. Non finiscono nemmeno nei backup cloud: salva un backup dalle impostazioni prima di cambiare telefono.',
    },
    server: {
      title: 'Inviato al nostro server',
      text: '• Richieste di mappe, anche lungo i percorsi salvati e le registrazioni\n• Ricerche di itinerari e luoghi, con la zona approssimativa o il luogo pubblico che hai scelto\n• I punti esatti tra cui pianifichi un percorso\n\nLe richieste non contengono identificativi e il server non registra indirizzi, posizioni o testi cercati.',
    },
    store: {
      title: 'Gestito dallo store',
      text: 'L’acquisto è gestito da Apple o Google. Per le mappe premium il nostro server verifica la ricevuta e non conserva nulla.',
    },
  },
  licences: {
    title: 'Licenze e fonti',
    data: 'Dati cartografici',
    osm: 'Mappe, sentieri e itinerari mappati. Open Database License.',
    elevation: 'Quote',
    software: 'Software, caratteri e icone',
    linkFailed: 'Nessuna app su questo telefono apre pagine web.',
  },
};
