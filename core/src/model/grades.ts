import { z } from 'zod';

/** Each scale rises in difficulty. */
export const HIKE_GRADES = ['T1', 'T2', 'T3', 'T4', 'T5', 'T6', 'viaFerrata'] as const;
export const MTB_GRADES = ['S0', 'S1', 'S2', 'S3', 'S4', 'S5', 'S6'] as const;
export type HikeGrade = (typeof HIKE_GRADES)[number];

export const gradeSchema = z.enum([...HIKE_GRADES, ...MTB_GRADES]);
export type Grade = z.infer<typeof gradeSchema>;

/** The hardest difficulty grades along a line. */
export const gradesSchema = z.object({
  /** 1 to 6 for T1 to T6 on the SAC hiking scale. `null` when no way has such a grade. */
  sacGrade: z.int().min(1).max(6).nullable(),
  /** 0 to 6 for S0 to S6 on the singletrail scale. `null` when no way has such a grade. */
  mtbGrade: z.int().min(0).max(6).nullable(),
  /** Whether a stretch has no grade on the profile's scale, and so may be harder. */
  hasUngradedSections: z.boolean(),
});
export type Grades = z.infer<typeof gradesSchema>;

function getHarderGrade(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

export function getHardestGrades(sections: readonly Grades[]): Grades {
  return sections.reduce(
    (hardest, section) => ({
      sacGrade: getHarderGrade(hardest.sacGrade, section.sacGrade),
      mtbGrade: getHarderGrade(hardest.mtbGrade, section.mtbGrade),
      hasUngradedSections: hardest.hasUngradedSections || section.hasUngradedSections,
    }),
    { sacGrade: null, mtbGrade: null, hasUngradedSections: false },
  );
}
