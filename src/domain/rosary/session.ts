import type { MysterySet, RosarySession } from '../../types/rosary';
import { STEP_COUNT, stepAt } from './steps';

const LIFETIME_MS = 12 * 60 * 60 * 1000;

function placeOf(
  step: number,
): Pick<RosarySession, 'step' | 'decade' | 'bead'> {
  const { decade, bead } = stepAt(step);
  return { step, decade, bead };
}

export function newSession(
  id: string,
  set: MysterySet,
  now: Date,
): RosarySession {
  return {
    id,
    set,
    startedAt: now.toISOString(),
    state: 'inProgress',
    ...placeOf(1),
    completedAt: null,
  };
}

/** Going on from the last step completes it. */
export function advanced(session: RosarySession, now: Date): RosarySession {
  if (session.state !== 'inProgress') return session;
  if (session.step < STEP_COUNT)
    return { ...session, ...placeOf(session.step + 1) };
  return { ...session, state: 'completed', completedAt: now.toISOString() };
}

export function steppedBack(session: RosarySession): RosarySession {
  if (session.state !== 'inProgress' || session.step === 1) return session;
  return { ...session, ...placeOf(session.step - 1) };
}

/** A completed session stays completed. */
export function abandoned(session: RosarySession): RosarySession {
  return session.state === 'inProgress'
    ? { ...session, state: 'abandoned' }
    : session;
}

export function hasLapsed(session: RosarySession, now: Date): boolean {
  return (
    session.state === 'inProgress' &&
    now.getTime() - Date.parse(session.startedAt) > LIFETIME_MS
  );
}
