import { z } from 'zod';

/** The body of every failed response. An endpoint may add details beside `code` and `message`. */
export const apiErrorSchema = z.object({
  error: z.looseObject({
    /** A camelCase identifier for programs, such as `invalidRequest` or `notFound`. */
    code: z.string(),
    /** Technical English for developers. The app never shows it. */
    message: z.string(),
  }),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
