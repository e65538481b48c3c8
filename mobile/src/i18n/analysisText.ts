import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import type { DifficultyClass } from '@forcella/core/analysis/breakdowns';
import type { Finding, MappedScales } from '@forcella/core/analysis/finding';
import { VERY_STEEP_DEG } from '@forcella/core/analysis/terrainAnalysis';
import { getRoutingProfile, type Activity } from '@forcella/core/model/activity';
import { getLocalNoonMs } from '@forcella/core/ways/closures';
import type { Closure } from '@forcella/core/ways/way';
import type { TFunction } from 'i18next';
import type { TextFormatters } from './localization';

/** Sections with a mean length below 10 m, such as gates or ladders, are counted with no length. */
const MIN_STATED_LENGTH_M = 10;
const MAX_START_DISTANCE_M = 50;
/** A leap year, which has every day that a recurring closure can name. */
const RECURRING_YEAR = '2000-';
const UIAA_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
/** By `viaFerrataGrade`. Grade 0 is easier than A, and has no letter of its own. */
const VIA_FERRATA_LETTERS = 'AABCDEF';

export function formatDifficultyClass(t: TFunction, value: DifficultyClass): string {
  switch (value) {
    case 'viaFerrata':
      return t('legend.names.viaFerrata');
    case 'road':
    case 'ungraded':
    case 'offPath':
    case 'unknown':
      return t(`analysis.difficulty.${value}`);
    default:
      return value;
  }
}

export function formatHardestGrade(
  t: TFunction,
  grade: DifficultyClass,
  isForExperts: boolean,
): string {
  return grade === 'T3' && isForExperts
    ? t('analysis.summary.experts')
    : formatDifficultyClass(t, grade);
}

export function formatClosure(
  { t, formatter }: TextFormatters,
  { firstDay, lastDay, weekdays }: Closure,
): string {
  const isRecurring = firstDay.length === 'MM-DD'.length;
  const formatDay = (day: string) =>
    isRecurring
      ? formatter.formatDayOfYear(getLocalNoonMs(RECURRING_YEAR + day))
      : formatter.formatDate(getLocalNoonMs(day));
  const period = { first: formatDay(firstDay), last: formatDay(lastDay) };
  if (!weekdays) return t('analysis.closure.period', period);
  const days = weekdays.map(formatter.formatWeekday).join(', ');
  return firstDay === '01-01' && lastDay === '12-31'
    ? t('analysis.closure.weekdays', { days })
    : t('analysis.closure.weekdaysInPeriod', { ...period, days });
}

export function formatFindingTitle(
  formatters: TextFormatters,
  finding: Finding,
  activity: Activity,
): string {
  const { t } = formatters;
  switch (finding.kind) {
    case 'grade':
      return t(`legend.names.${finding.grade}`);
    case 'closure':
      return formatClosure(formatters, finding.closure);
    case 'ban':
      return t(
        `legend.names.${getRoutingProfile(activity) === 'hike' ? 'walkingBan' : 'cyclingBan'}`,
      );
    default:
      return t(`analysis.titles.${finding.kind}`);
  }
}

function formatScales(t: TFunction, { caiGrade, viaFerrataGrade, uiaaGrade }: MappedScales) {
  if (viaFerrataGrade !== null)
    return t('analysis.scales.viaFerrata', { grade: VIA_FERRATA_LETTERS[viaFerrataGrade] });
  if (uiaaGrade !== null) return t('analysis.scales.uiaa', { grade: UIAA_NUMERALS[uiaaGrade - 1] });
  return caiGrade === 'EE' || caiGrade === 'EEA' ? t(`analysis.scales.${caiGrade}`) : null;
}

function formatQualifier({ t, formatter }: TextFormatters, finding: Finding): string | null {
  if (finding.kind === 'grade') return formatScales(t, finding.scales);
  if (finding.kind === 'closure') {
    const date = formatter.formatDayOfYear(getLocalNoonMs(finding.date));
    return t(`analysis.closure.${finding.isActive ? 'active' : 'inactive'}`, { date });
  }
  return finding.kind === 'sanctuary' ? finding.name : null;
}

function formatExtent({ t, formatter }: TextFormatters, { sections, lengthM }: Finding): string {
  const [{ startM }] = sections;
  const count = sections.length;
  const extent =
    lengthM < count * MIN_STATED_LENGTH_M
      ? t('analysis.extent.spots', { count })
      : t('analysis.extent.sections', { count, length: formatter.formatDistance(lengthM) });
  return startM < MAX_START_DISTANCE_M
    ? t('analysis.extent.fromStart', { extent })
    : t('analysis.extent.fromDistance', {
        extent,
        distance: formatter.formatDistance(startM),
      });
}

/** Returns the qualifier of `finding`, if it has one, and its extent, each on a line. */
export function formatFindingDetails(formatters: TextFormatters, finding: Finding): string {
  const qualifier = formatQualifier(formatters, finding);
  const extent = formatExtent(formatters, finding);
  return qualifier ? `${qualifier}\n${extent}` : extent;
}

export function formatFindingAdvice(formatters: TextFormatters, finding: Finding): string {
  const { t } = formatters;
  if (finding.kind === 'grade') return t(`legend.descriptions.${finding.grade}`);
  const advice = t(`analysis.advice.${finding.kind}`, { degrees: VERY_STEEP_DEG });
  if (finding.kind !== 'sanctuary') return advice;
  return [...finding.closures.map((closure) => formatClosure(formatters, closure)), advice].join(
    '. ',
  );
}

/** `isCertain` is false if the route has an `unknown`, `offPath` or `ungraded` section. */
export function summarizeDifficulty(
  t: TFunction,
  { difficulty, surface, hardestGrade, findings }: RouteAnalysis,
): { text: string; isCertain: boolean } {
  const uncertainty = (['unknown', 'offPath', 'ungraded'] as const).find((value) =>
    difficulty.lengths.some((length) => length.value === value),
  );
  const isCertain = uncertainty === undefined;
  if (hardestGrade === null) {
    if (uncertainty) {
      const isWhole = difficulty.lengths.length === 1;
      return {
        text: t(`analysis.summary.${isWhole ? 'whole' : 'part'}.${uncertainty}`),
        isCertain,
      };
    }
    const isPaved = surface.lengths.every(({ value }) => value === 'paved');
    return { text: t(isPaved ? 'analysis.surface.paved' : 'analysis.summary.roads'), isCertain };
  }

  const isForExperts = findings.some(
    (finding) => finding.kind === 'grade' && finding.scales.caiGrade === 'EE',
  );
  const grade = formatHardestGrade(t, hardestGrade, isForExperts);
  if (hardestGrade === 'viaFerrata') return { text: grade, isCertain };
  return { text: t(`analysis.summary.grade.${uncertainty ?? 'certain'}`, { grade }), isCertain };
}
