import { useRef } from 'react';
import type { TappableProps } from '@/components/ui';

const LONGEST_TAP_MS = 300;
/** Time for a lift that happened while the app was busy to be heard of. */
const CATCH_UP_MS = 50;

/** A busy app hears late that a finger has lifted, so a hold is told from a tap by the times of the touches themselves. */
export function useTapOrHold(onTap: () => void, onHold: () => void): TappableProps {
  const touch = useRef<{ downMs: number; hold?: ReturnType<typeof setTimeout> }>({ downMs: 0 });
  return {
    onPress: onTap,
    onTouchStart({ timeStamp }) {
      touch.current = { downMs: timeStamp };
    },
    onLongPress() {
      touch.current.hold = setTimeout(onHold, CATCH_UP_MS);
    },
    onTouchEnd(event) {
      const { downMs, hold } = touch.current;
      if (hold === undefined) return;
      // A browser would turn the lifted finger into a click on what has opened under it.
      if (event.cancelable) event.preventDefault();
      if (event.timeStamp - downMs > LONGEST_TAP_MS) return;
      clearTimeout(hold);
      onTap();
    },
  };
}
