import { renderHook } from '@testing-library/react-native';
import { useTapOrHold } from '@/components/designs/useTapOrHold';

test.each([
  ['a quick lift that a busy app hears of after the long press is a tap', 90, 0, ['tap']],
  ['a finger that stays down is a hold', 700, 200, ['hold']],
])('%s', (_, liftedAtMs, heardAfterMs, expected) => {
  jest.useFakeTimers();
  const heard = [];
  const { current: presses } = renderHook(() =>
    useTapOrHold(
      () => heard.push('tap'),
      () => heard.push('hold'),
    ),
  ).result;
  presses.onTouchStart({ timeStamp: 5_000 });
  presses.onLongPress();
  if (heardAfterMs > 0) jest.advanceTimersByTime(heardAfterMs);
  presses.onTouchEnd({ timeStamp: 5_000 + liftedAtMs });
  jest.runAllTimers();
  expect(heard).toEqual(expected);
});
