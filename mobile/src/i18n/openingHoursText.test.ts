import { launchStores } from '@forcella/test/builders/stores';
import { formatOpeningHours } from './openingHoursText';

it.each([
  ['de', 'Jun 15-Oct 10', '15. Juni–10. Oktober'],
  ['it', 'Jun 01-Sep 31', '1 giugno–30 settembre'],
  ['it', 'Dec 24-26 off', '24 dicembre–26 dicembre chiuso'],
  ['de', 'May-Oct 08:00-18:00', 'Mai–Oktober 08:00–18:00'],
  ['it', 'Tu-Su,PH 16:00-23:00; Mo off', 'mar–dom, festivi 16:00–23:00; lun chiuso'],
  ['de', '24/7', 'Rund um die Uhr'],
  ['it', 'Sa 08:00-23:00 "Su richiesta"', 'sab 08:00–23:00 "Su richiesta"'],
  ['it', 'Su prenotazione', 'Su prenotazione'],
])('in %s, shows %j as %j', async (locale, text, expected) => {
  const { stores } = await launchStores();
  await stores.settings.updateState({ locale });
  const shownText = formatOpeningHours(stores.localization.getState(), text);
  expect(shownText.replace(/\u00a0/g, ' ')).toBe(expected);
});
