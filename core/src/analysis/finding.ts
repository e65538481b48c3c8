import { GRADE_LEVELS } from '../ways/difficulty';
import type { Closure, Way } from '../ways/way';
import type { Hazard } from './hazard';
import { mergeRanges, sumLengthsM, type DistanceRange } from './ranges';

/** Ranges that are at most 300 m apart are merged into one section. */
export const MAX_INTERRUPTION_M = 300;

const SEVERITIES = ['danger', 'warning', 'info'] as const;
type Severity = (typeof SEVERITIES)[number];

/** Findings of one severity are listed in this order, after the closures and grades. */
const PLAIN_SEVERITIES = {
  ban: 'danger',
  dangerousRoad: 'warning',
  unpaved: 'warning',
  steepOffPath: 'warning',
  steepUngraded: 'warning',
  ladder: 'warning',
  rope: 'warning',
  abandoned: 'warning',
  faint: 'warning',
  oneWay: 'warning',
  bikeTrail: 'warning',
  pushing: 'info',
  ford: 'info',
} satisfies Record<string, Severity>;
export type PlainFindingKind = keyof typeof PLAIN_SEVERITIES;

/** The hardest values of the scales that a hiking grade combines. */
export type MappedScales = Pick<Way, 'caiGrade' | 'viaFerrataGrade' | 'uiaaGrade'>;

export type FindingSubject =
  | { kind: PlainFindingKind }
  | { kind: 'grade'; grade: Hazard; scales: MappedScales }
  | { kind: 'closure'; closure: Closure; date: string; isActive: boolean }
  | { kind: 'sanctuary'; name: string | null; closures: readonly Closure[] };

/** A hazard or restriction, with every section of the route that it applies to. */
export type Finding = FindingSubject & {
  /** Not empty, in route order. */
  sections: DistanceRange[];
  /** Leaves out the interruptions within the sections. */
  lengthM: number;
};

/** Returns no finding for no `ranges`, and else one. */
export function createFindings(
  subject: FindingSubject,
  ranges: readonly DistanceRange[],
): Finding[] {
  if (ranges.length === 0) return [];
  const sections = mergeRanges(ranges, MAX_INTERRUPTION_M);
  return [{ ...subject, sections, lengthM: sumLengthsM(mergeRanges(ranges)) }];
}

type FindingEntries = readonly { subject: FindingSubject; range: DistanceRange }[];

/** Collects the ranges of each distinct subject. `entries` are in route order. */
export function groupRanges(entries: FindingEntries) {
  const groups = new Map<string, { subject: FindingSubject; ranges: DistanceRange[] }>();
  for (const { subject, range } of entries) {
    const key = JSON.stringify(subject);
    const group = groups.get(key);
    if (group) group.ranges.push(range);
    else groups.set(key, { subject, ranges: [range] });
  }
  return [...groups.values()];
}

/** Returns one finding for each distinct subject. */
export function groupFindings(entries: FindingEntries): Finding[] {
  return groupRanges(entries).flatMap(({ subject, ranges }) => createFindings(subject, ranges));
}

export function getSeverity(subject: FindingSubject): Severity {
  switch (subject.kind) {
    case 'grade':
      return GRADE_LEVELS[subject.grade] >= GRADE_LEVELS.T4 ? 'danger' : 'warning';
    case 'closure':
      return subject.isActive ? 'danger' : 'info';
    case 'sanctuary':
      return 'warning';
    default:
      return PLAIN_SEVERITIES[subject.kind];
  }
}

const KIND_ORDER = ['closure', 'grade', 'sanctuary', ...Object.keys(PLAIN_SEVERITIES)];

/** Sorts the most serious finding first. */
export function compareFindings(first: Finding, second: Finding): number {
  const getLevel = (finding: Finding) =>
    finding.kind === 'grade' ? GRADE_LEVELS[finding.grade] : 0;
  return (
    SEVERITIES.indexOf(getSeverity(first)) - SEVERITIES.indexOf(getSeverity(second)) ||
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
    getLevel(second) - getLevel(first)
  );
}
