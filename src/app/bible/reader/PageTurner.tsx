import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Sideways points before a drag is a swipe, and vertical ones after which it is a scroll. */
const SWIPE_STARTS = 24;
const SCROLL_STARTS = 16;
const TURNS_AT = 70;
/** A flick counts for as far as it would travel in this many seconds. */
const FLICK_SECONDS = 0.1;
/** Left to the system's Back gesture. */
const EDGE = 24;
/** The share of the finger's travel that the page follows. */
const GIVE = 0.3;

interface PageTurnerProps {
  onTurn: (step: 1 | -1) => void;
  children: ReactNode;
}

export function PageTurner({
  onTurn,
  children,
}: PageTurnerProps): ReactElement {
  const give = useReducedMotion() ? 0 : GIVE;
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .hitSlop({ left: -EDGE })
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-SCROLL_STARTS, SCROLL_STARTS])
    .onUpdate(({ translationX }) => shift.set(translationX * give))
    .onEnd(({ translationX, velocityX }, isFinished) => {
      shift.set(withTiming(0));
      const travel = translationX + velocityX * FLICK_SECONDS;
      const isTurn = Math.abs(travel) > TURNS_AT && travel * translationX > 0;
      if (isFinished && isTurn) onTurn(travel < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.page, shifted]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
