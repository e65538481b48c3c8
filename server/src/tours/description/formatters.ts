import type { Language } from '@forcella/core/model/language';
import { isHighlight, type Landmark } from '../osm/routeRelation';

/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';

export function createFormatters(language: Language) {
  const locale = language === 'en' ? 'en-GB' : language;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const listFormat = new Intl.ListFormat(locale);

  function formatMeters(meters: number, stepM = 10): string {
    return `${numberFormat.format(Math.round(meters / stepM) * stepM)}${NO_BREAK_SPACE}m`;
  }

  function formatDistance(distanceM: number): string {
    if (distanceM < 995) return formatMeters(Math.max(10, distanceM));
    return `${numberFormat.format(distanceM / 1000)}${NO_BREAK_SPACE}km`;
  }

  /** The height of a settlement is that of its centre, not of the tour's start, so it is left out. */
  function formatLandmark(landmark: Landmark): string {
    const { name, ele } = landmark;
    return ele !== null && isHighlight(landmark) ? `${name} (${formatMeters(ele, 1)})` : name;
  }

  return {
    formatMeters,
    formatDistance,
    formatLandmark,
    formatList: (items: readonly string[]) => listFormat.format(items),
  };
}
