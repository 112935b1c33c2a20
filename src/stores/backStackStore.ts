import { create } from 'zustand';
import type { PassageId, VerseId } from '../types/bible';
import type { ListPlace } from '../types/listPlace';

/** How many parallels can be retraced. */
const MAX_BACK_STEPS = 20;

/** What one reader screen shows. */
export interface Visit {
  /** Differs whenever the page must be drawn afresh. */
  serial: number;
  /** The address: its first verse decides the chapter. */
  passage: PassageId;
  /** Stays marked while the pages turn, since a range can cross chapters. */
  marked: PassageId;
  selected?: VerseId;
  place?: ListPlace;
}

/** The back stack: each open reader screen's visit, by the screen's key. */
export const useBackStack = create<Record<string, Visit | undefined>>(
  () => ({}),
);

let visits = 0;

export function openVisit(
  screen: string,
  passage: PassageId,
  marked = passage,
): void {
  useBackStack.setState({ [screen]: { serial: ++visits, passage, marked } });
}

export function amendVisit(
  screen: string,
  change: Pick<Visit, 'selected' | 'place'>,
): void {
  const visit = useBackStack.getState()[screen];
  if (visit) useBackStack.setState({ [screen]: { ...visit, ...change } });
}

export function closeVisit(screen: string): void {
  const others = { ...useBackStack.getState() };
  delete others[screen];
  useBackStack.setState(others, true);
}

/**
 * Follows a parallel from the last of a chain of screens. A full chain takes no
 * new screen: each visit moves one screen down and the oldest is forgotten, so
 * the navigator and a browser's history stay as they are.
 */
export function followParallel(
  chain: readonly string[],
  passage: PassageId,
  pushScreen: () => void,
): void {
  if (chain.length <= MAX_BACK_STEPS) return pushScreen();
  useBackStack.setState(state =>
    Object.fromEntries(
      chain.slice(1).map((screen, below) => [chain[below], state[screen]]),
    ),
  );
  openVisit(chain[chain.length - 1], passage);
}
