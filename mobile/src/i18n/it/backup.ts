import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Backup',
  hint: 'Salva o ripristina tutto, foto comprese',
  heading: 'Tutto in un solo file',
  intro:
    'Forcella non ha account né cloud. Ogni tanto salva un backup e conservalo anche fuori da questo telefono.',
  footnote:
    'Il backup è un file ZIP: le tracce GPX e le foto si aprono anche senza Forcella. Contiene le tue impostazioni e gli itinerari scaricati. Le mappe delle aree offline vanno scaricate di nuovo.',
  routeCount_one: 'Percorso',
  routeCount_other: 'Percorsi',
  photoCount_one: 'Foto',
  photoCount_other: 'Foto',
  poiCount_one: 'POI',
  poiCount_other: 'POI',
  ratingCount_one: 'Valutazione',
  ratingCount_other: 'Valutazioni',
  keepOpen: 'Tieni aperta Forcella. Con molti percorsi e foto ci vuole qualche minuto.',
  unchanged: 'Su questo telefono non è cambiato nulla.',
  save: {
    action: 'Salva un backup',
    running: 'Creazione del backup',
    finished: 'Backup salvato',
    failed: 'Backup non salvato',
    result: 'Conservane una copia su un computer o nel tuo spazio cloud.',
    incomplete_one:
      '{{count}} elemento non è leggibile su questo telefono e manca nel backup. Conserva i backup precedenti.',
    incomplete_other:
      '{{count}} elementi non sono leggibili su questo telefono e mancano nel backup. Conserva i backup precedenti.',
  },
  restore: {
    action: 'Ripristina un backup',
    hint: 'Aggiunge ciò che manca. Quello che hai sul telefono resta.',
    running: 'Ripristino in corso',
    finished: 'Backup ripristinato',
    failed: 'Backup non ripristinato',
    result: 'Ecco che cosa è stato aggiunto al telefono:',
    settings: 'Sono tornate anche le tue impostazioni.',
    repairedRoutes_one: 'È stato riparato {{count}} percorso danneggiato.',
    repairedRoutes_other: 'Sono stati riparati {{count}} percorsi danneggiati.',
    tours_one: 'È stato aggiunto {{count}} itinerario scaricato.',
    tours_other: 'Sono stati aggiunti {{count}} itinerari scaricati.',
    regions_one: '{{count}} area offline è in pausa finché non ne scarichi di nuovo la mappa.',
    regions_other: '{{count}} aree offline sono in pausa finché non ne scarichi di nuovo le mappe.',
    nothingNew: 'Tutto il contenuto di questo backup è già sul tuo telefono.',
  },
  stop: {
    action: 'Interrompi',
    title: 'Interrompere ora?',
    message: 'I tuoi dati restano come sono. Puoi ricominciare quando vuoi.',
  },
  failure: {
    noSpace: 'Lo spazio non basta. Libera {{size}} sul telefono e riprova.',
    notWritten: 'Impossibile scrivere i dati. Libera un po’ di spazio e riprova.',
    tooLarge: 'Con «{{path}}» il backup è troppo grande per Forcella. Scrivi all’assistenza.',
    unreadable:
      'Impossibile aprire il file. Scaricalo sul telefono, controlla lo spazio libero e riprova.',
    notZip:
      'Questo non è un file ZIP completo. Scegli il tuo backup o copialo di nuovo sul telefono.',
    notBackup:
      'Questo file ZIP non è un backup di Forcella. I singoli file GPX si importano dai tuoi percorsi.',
    encrypted: 'Questo file ZIP ha una password. Estrailo e comprimilo di nuovo senza.',
    unknownCompression:
      'Forcella non legge la compressione di questo file ZIP. Estrailo e ricrealo con Deflate o senza compressione.',
    newerVersion:
      'Questo backup proviene da una versione più recente di Forcella. Prima aggiorna l’app.',
    corrupt:
      'In questo backup «{{path}}» è danneggiato o manca. Copia di nuovo il backup o usane uno precedente.',
  },
};
