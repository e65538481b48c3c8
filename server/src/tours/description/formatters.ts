import type { Language } from '@forcella/core/model/language';
import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import type { Closure } from '@forcella/core/ways/way';
import type { TourLandmark } from '../osm/landmarks';

/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';

/** A leap year that begins on a Sunday, for naming the days of a recurring closure. */
const REFERENCE_YEAR = 2012;

export function mapLanguages(getText: (language: Language) => string): LocalizedText {
  return { de: getText('de'), en: getText('en'), it: getText('it') };
}

export function getLandmarkName({ name, translations }: TourLandmark, language: Language): string {
  return translations?.[language] ?? name;
}

/** Returns the name without its own quotes, or a first word that the sentence already has. */
export function getTrailheadName({ name }: TourLandmark): string {
  return name
    .replaceAll('"', '')
    .replace(/^(Parkplatz|Parcheggio|Parking|Bahnhof|Stazione)( |$)/, '');
}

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

  function formatLandmark(landmark: TourLandmark, kindText?: string): string {
    const name = getLandmarkName(landmark, language);
    const isKindUnclear = kindText && !name.toLowerCase().includes(kindText.toLowerCase());
    const details = [
      isKindUnclear && kindText,
      landmark.ele !== null && formatMeters(landmark.ele, 1),
    ].filter(Boolean);
    return details.length > 0 ? `${name} (${details.join(', ')})` : name;
  }

  function formatDate(date: string, options: Intl.DateTimeFormatOptions): string {
    return new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
  }

  function formatDay(day: string): string {
    return /^\d{4}/.test(day)
      ? formatDate(day, { dateStyle: 'long' })
      : formatDate(`${REFERENCE_YEAR}-${day}`, { day: 'numeric', month: 'long' });
  }

  function formatClosure({ firstDay, lastDay, weekdays }: Closure): string {
    const period = `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
    const weekdayNames = weekdays?.map((weekday) =>
      formatDate(`${REFERENCE_YEAR}-01-0${weekday + 1}`, { weekday: 'long' }),
    );
    if (!weekdayNames) return period;
    const isAllYear = firstDay === '01-01' && lastDay === '12-31';
    return isAllYear ? weekdayNames.join(', ') : `${period} (${weekdayNames.join(', ')})`;
  }

  return {
    formatMeters,
    formatDistance,
    formatLandmark,
    formatClosure,
    formatList: (items: readonly string[]) => listFormat.format(items),
  };
}
