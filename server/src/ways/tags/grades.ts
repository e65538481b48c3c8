// A list or a range of grades, such as "T2-T3", counts as its hardest.
import { CAI_GRADES, type CaiGrade, type Way } from '@forcella/core/ways/way';
import { isPresent, type Tags } from './tags';

const SAC_GRADES = new Map([
  ['strolling', 1],
  ['hiking', 1],
  ['mountain', 2],
  ['demanding_mountain', 3],
  ['alpine', 4],
  ['demanding_alpine', 5],
  ['difficult_alpine', 6],
]);
/** A scramble needs hands, which is what defines T4. */
const SCRAMBLE_SAC_GRADE = 4;
/** The French and Saxon scales are close to the UIAA's at the grades that a path can have. */
const CLIMBING_GRADE_KEYS = ['uiaa', 'french', 'saxon']
  .flatMap((scale) => ['', ':max', ':mean', ':min'].map((end) => `climbing:grade:${scale}${end}`))
  .concat('uiaa_scale');
const indexWords = (words: string) =>
  new Map(words.split(' ').map((word, index) => [word, index + 1]));
const UIAA_GRADES = indexWords('i ii iii iv v vi vii viii ix x xi xii');
const VIA_FERRATA_GRADES = indexWords('a b c d e f');

/** Reads numbers and the words of `gradesByWord`. "2+" gives 2. */
function parseGrade(
  texts: (string | undefined)[],
  [minGrade, maxGrade]: [number, number],
  gradesByWord?: Map<string, number>,
): number | null {
  if (!texts.some(Boolean)) return null;
  const tokens = texts
    .join(';')
    .toLowerCase()
    .replace(/(?<=demanding|difficult|mountain|alpine)[ -]+/g, '_')
    .replaceAll('_hiking', '')
    .match(/\d+(\.\d+)?|[a-z_]+/g);
  const grades = (tokens ?? [])
    .map((token) => gradesByWord?.get(token) ?? Math.ceil(Number(token)))
    .filter((grade) => grade >= minGrade && grade <= maxGrade);
  return grades.length > 0 ? Math.max(...grades) : null;
}

/** Reads values such as "E", "E;EE" and "EEA:PD". */
export function parseCaiGrade(text?: string): CaiGrade | null {
  if (!text) return null;
  const words = text.toUpperCase().split(/[^A-Z]+/);
  return CAI_GRADES.findLast((grade) => words.includes(grade)) ?? null;
}

export function parseGrades(tags: Tags) {
  const climbingTexts = CLIMBING_GRADE_KEYS.map((key) => tags[key]);
  const isScramble =
    tags.highway === 'scramble' || isPresent(tags.scramble) || tags.climbing === 'route';
  return {
    sacGrade:
      parseGrade([tags.sac_scale], [1, 6], SAC_GRADES) ?? (isScramble ? SCRAMBLE_SAC_GRADE : null),
    caiGrade: parseCaiGrade(tags.cai_scale),
    // The scale of bike parks, 0 to 4, is close to S0 to S4.
    mtbGrade: parseGrade([tags['mtb:scale'] ?? tags['mtb:scale:imba']], [0, 6]),
    mtbUphillGrade: parseGrade([tags['mtb:scale:uphill']], [0, 5]),
    viaFerrataGrade: parseGrade([tags.via_ferrata_scale], [0, 6], VIA_FERRATA_GRADES),
    uiaaGrade: parseGrade(climbingTexts, [1, 12], UIAA_GRADES),
  } satisfies Partial<Way>;
}
