import { parseTags } from '@forcella/test/builders/osm';
import { describe, expect, it } from 'vitest';
import { parsePermission } from './permissions';

function describePermission(tags) {
  const { isBanned, closures } = parsePermission(tags, 'foot', false);
  const periods = closures.map(
    ({ firstDay, lastDay, weekdays }) =>
      `${firstDay}/${lastDay}${weekdays ? ` on ${weekdays}` : ''}`,
  );
  return isBanned ? 'banned' : periods.join(' ') || 'open';
}

describe('parsePermission', () => {
  it.each([
    ['(Mar 15 - Sep 15)', '03-15/09-15'],
    ['(Nov 01-Mar 14)', '11-01/03-14'],
    ['Dez-Mai', '12-01/05-31'],
    ['(November-April)', '11-01/04-30'],
    ['(15 Dec - 15 Apr)', '12-15/04-15'],
    ['(20.12.-30.4.)', '12-20/04-30'],
    ['(1. Dezember - 15. März)', '12-01/03-15'],
    ['(Dec 20-Apr)', '12-20/04-30'],
    ['(Dec-Apr 15)', '12-01/04-15'],
    ['(Nov 01-Apr 31)', '11-01/04-30'],
    ['Winter', '11-01/04-30'],
    ['(Feb, Jun-Jul)', '02-01/02-29 06-01/07-31'],
    ['(Feb); no @ (Jun-Jul)', '06-01/07-31 02-01/02-29'],
    ['(2026 Aug 25-2027 Sep 28)', '2026-08-25/2027-09-28'],
    ['(Aug 25 2024-Sep 28 2024)', '2024-08-25/2024-09-28'],
    ['(2026-08-25 - 2026-09-28)', '2026-08-25/2026-09-28'],
    ['(25.08.2026-28.09.2026)', '2026-08-25/2026-09-28'],
    ['(Sa,Su,PH)', '01-01/12-31 on 0,6'],
    ['(May-Oct Mo-Fr 07:00-18:00)', '05-01/10-31 on 1,2,3,4,5'],
    ['(Dec-Mar AND Su)', '12-01/03-31 on 0'],
    ['(sunset-sunrise)', 'open'],
    ['wet', 'open'],
    ['(Dec-Mar AND weight>3.5)', 'open'],
    ['(snow; ice)', 'open'],
    ['night', 'open'],
    ['', 'banned'],
    ['(hunting season)', 'banned'],
    ['(since the rockfall of 2019)', 'banned'],
    ['(snow; forestry work)', 'banned'],
    ['(Sep-Dec AND hunting)', '09-01/12-31'],
    ['(Jan-Dec)', 'banned'],
  ])('reads a ban @ %s as %s', (condition, expected) => {
    expect(describePermission({ 'access:conditional': `no @ ${condition}` })).toBe(expected);
  });

  it.each([
    ['access=no access:conditional=yes @ (May-Oct)', '11-01/04-30'],
    ['access=no access:conditional=yes @ (2024 Jul 01-2024 Jul 31)', 'banned'],
    ['access=no access:conditional=yes @ (18:00-11:00)', 'banned'],
    ['access=no foot:conditional=yes @ dry', 'banned'],
    ['foot=yes access:conditional=no @ (Mar 15-Sep 15)', '03-15/09-15'],
    ['foot=yes access:conditional=no @ (Mo-Sa 07:00-20:00)', 'open'],
    ['foot:conditional=yes @ (Dec) access:conditional=no @ (Dec-Jan)', '01-01/01-31'],
    ['access:conditional=discouraged @ (Dec-May)', '12-01/05-31'],
    ['vehicle:conditional=no @ (Dec-May)', 'open'],
    ['opening_hours=May-Oct 08:00-18:00', '11-01/04-30'],
    ['opening_hours=Mo-Su 09:00-12:00', 'open'],
    ['seasonal=summer', '11-01/04-30'],
    ['seasonal=spring;summer;autumn', '12-01/02-29'],
    ['seasonal=yes', 'open'],
    ['seasonal=summer barrier=gate', 'open'],
    ['seasonal=spring ford=yes', 'open'],
    ['winter_road=yes', '05-01/10-31'],
    ['ice_road=yes seasonal=winter', '04-01/12-31'],
    ['opening_hours=when the warden is in', 'banned'],
    ['opening_hours=May-Oct 08:00-18:00; PH off', '11-01/04-30'],
  ])('reads %s as %s', (tagText, expected) => {
    expect(describePermission(parseTags(tagText))).toBe(expected);
  });
});
