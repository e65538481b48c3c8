import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  title: 'Forcella Pro',
  tagline: 'Oltre l’ultima tacca',
  benefit: {
    offline: {
      title: 'Navigazione offline',
      text: 'Scarica un’area: mappa e indicazioni anche senza rete.',
    },
    terrain3d: {
      title: 'Vista 3D',
      text: 'Guarda il percorso sul terreno reale, da ogni lato.',
    },
    shadow: {
      title: 'Sole e ombra',
      text: 'Trova i sentieri più soleggiati e l’ora migliore per partire.',
    },
    slope: {
      title: 'Pendenza',
      text: 'Riconosci i pendii da 10° a 50° prima di partire.',
    },
    premiumMaps: {
      title: 'Mappe premium',
    },
  },
  buy: 'Acquista',
  buyFor: 'Acquista a {{price}}',
  terms: 'Un solo acquisto. Niente abbonamento né account.',
  restore: 'Ripristina',
  redeem: 'Usa un codice',
  unlocked: 'Forcella Pro è attivo.',
  ended: 'Forcella Pro non è più attivo. I tuoi percorsi e le tue aree restano salvati.',
  pending: 'Il pagamento è in sospeso. Pro si attiva appena lo store lo conferma.',
  proofRefused: {
    title: 'Conferma il tuo acquisto',
    message:
      'Per caricare le mappe premium, lo store deve confermare di nuovo il tuo acquisto. Non ti verrà addebitato nulla.',
  },
  nothingToRestore: 'Questo account dello store non ha acquistato Forcella Pro.',
  purchaseFailed:
    'L’acquisto non è riuscito. Controlla connessione e metodo di pagamento e riprova.',
  storeUnreachable: 'Lo store non è raggiungibile. Controlla la connessione.',
};
