import * as z from 'zod/mini';

export const prayerPlacesSchema = z.object({
  /** The civil day on which these were reached. They last only that day. */
  prayedOn: z.string(),
  places: z.record(
    z.string(),
    z.object({
      row: z.int(),
      choices: z.record(z.string(), z.optional(z.int())),
    }),
  ),
});
