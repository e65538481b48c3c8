import type { Decision, PathLabel } from './announcement';

/** Returns what the signs show for the way to take: a street's name, or else a trail's number. */
export function getPathLabel(decision: Decision): PathLabel | null {
  if (decision.type === 'turnaround' || !decision.junction) return null;
  const { pathName, routeNumber, branches } = decision.junction;
  const isStreet = branches.some(
    ({ isTaken, kind }) => isTaken && (kind === 'road' || kind === 'street'),
  );
  if (pathName && (isStreet || !routeNumber)) return { kind: 'name', text: pathName };
  return routeNumber ? { kind: 'routeNumber', text: routeNumber } : null;
}

/** One trail can be mapped as `KE2` and as `KE 2`. */
function normalizeLabel(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Returns the label of `decisions[index]`, unless the user is already following it. */
export function getNewPathLabel(decisions: readonly Decision[], index: number): PathLabel | null {
  const label = getPathLabel(decisions[index]);
  if (!label || index === 0) return label;
  const previous = decisions[index - 1];
  const junction = previous.type === 'turnaround' ? null : previous.junction;
  const previousTexts = [junction?.pathName ?? '', junction?.routeNumber ?? ''];
  return previousTexts.map(normalizeLabel).includes(normalizeLabel(label.text)) ? null : label;
}
