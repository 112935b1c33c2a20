import { router, useIsFocused, useNavigation, type Href } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { useEffect, useLayoutEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useParam } from '../../navigation/useParam';
import {
  closeVisit,
  followParallel,
  openVisit,
  useBackStack,
  type Visit,
} from '../../stores/backStackStore';
import type { PassageId, VerseId } from '../../types/bible';

export interface OpenVisit extends Omit<Visit, 'place'> {
  screen: string;
  /** The verse whose parallel led here. */
  origin: VerseId | undefined;
  follow(passage: PassageId): void;
}

/** This screen's entry in the back stack. Null while the screen is too deep to be seen, so that it holds no text. */
export function useVisit(
  linkTo: (passage: PassageId) => Href,
): OpenVisit | null {
  const navigation = useNavigation();
  const { key: screen, name } = useRoute();
  const address = useParam('passage');
  const isFocused = useIsFocused();
  const routes = useNavigationState(state => state.routes);
  const position = routes.findIndex(route => route.key === screen);
  let first = position;
  while (routes[first - 1]?.name === name) first--;
  const chain = routes.slice(first, position + 1).map(route => route.key);

  const visit = useBackStack(
    useShallow(visits => {
      const own = visits[screen];
      // The place is left out: it changes with every frame of a scroll.
      return own && { ...own, place: undefined };
    }),
  );
  const origin = useBackStack(
    visits => visits[chain[chain.length - 2]]?.selected,
  );

  useLayoutEffect(() => {
    if (useBackStack.getState()[screen]?.passage !== address)
      openVisit(screen, address);
  }, [screen, address]);
  useLayoutEffect(() => () => closeVisit(screen), [screen]);

  // The address follows a turned page, and a visit that a full chain moved here.
  useEffect(() => {
    const passage = useBackStack.getState()[screen]?.passage;
    if (!isFocused || !passage || passage === address) return;
    // A tick later, or the router takes a browser's Back for its own and goes back twice.
    const timer = setTimeout(() => navigation.setParams({ passage } as never));
    return () => clearTimeout(timer);
  }, [navigation, screen, isFocused, address, visit?.passage]);

  // Since iOS 26 a swipe from anywhere goes Back; here only the edge does.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );

  if (!visit || position < routes.length - 2) return null;
  return {
    ...visit,
    screen,
    origin,
    follow: passage =>
      followParallel(chain, passage, () => router.push(linkTo(passage))),
  };
}
