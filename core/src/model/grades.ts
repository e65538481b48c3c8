import { z } from 'zod';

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
