import type { power as english } from '../en/power';

export const power: typeof english = {
  batterySaver: {
    title: 'Il risparmio energetico spegne il GPS',
    message:
      'Finché è attivo, navigazione e registrazione si fermano appena lo schermo si spegne. Disattivalo prima di partire.',
    speech:
      'Il risparmio energetico è attivo: a schermo spento manca il GPS. Disattiva il risparmio energetico.',
  },
  backgroundRestricted: {
    title: 'Uso della batteria limitato',
    message:
      'Il telefono ferma Forcella a schermo spento. Nelle impostazioni dell’app tocca «Batteria» e consenti l’uso in background.',
    speech:
      'Il telefono non lascia più funzionare Forcella a schermo spento. Consenti l’uso in background nelle impostazioni della batteria dell’app.',
  },
  notificationsOff: {
    title: 'Notifiche disattivate',
    message:
      'Senza notifiche non ricevi un avviso se il telefono interrompe la navigazione o la registrazione. Attivale nelle impostazioni dell’app.',
  },
  startAnyway: 'Avvia comunque',
  batteryInsufficient:
    'Batteria residua: {{percent}} per cento. Probabilmente non basterà fino all’arrivo. Tieni lo schermo spento o ricarica il telefono.',
  stopAlert: {
    channel: 'Avvisi di interruzione',
    guidance: {
      title: 'Navigazione interrotta',
      body: 'Non riceverai altre indicazioni. Apri Forcella per riprendere.',
    },
    recording: {
      title: 'Registrazione interrotta',
      body: 'La traccia percorsa è salva. Apri Forcella per riprendere.',
    },
  },
};
