import * as z from 'zod/mini';
import { STEP_COUNT } from '../../domain/rosary/steps';
import {
  MYSTERY_SETS,
  SESSION_STATES,
  type RosarySession,
  type RosaryState,
} from '../../types/rosary';

export const sessionSchema: z.ZodMiniType<RosarySession> = z.object({
  id: z.string(),
  set: z.enum(MYSTERY_SETS),
  startedAt: z.iso.datetime(),
  state: z.enum(SESSION_STATES),
  step: z.int().check(z.gte(1), z.lte(STEP_COUNT)),
  decade: z.int(),
  bead: z.int(),
  completedAt: z.nullable(z.iso.datetime()),
});

export const rosarySchema: z.ZodMiniType<RosaryState> = z.object({
  latest: z.nullable(sessionSchema),
  chosenSet: z.nullable(z.enum(MYSTERY_SETS)),
});
