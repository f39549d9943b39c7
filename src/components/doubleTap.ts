import type { NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE_POINTS = 24;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Shared by all controls, because the two taps can land on different screens. */
let previousTap: Tap | null = null;

/** Records `tap` and returns whether it is the second half of a double tap. */
export function detectDoubleTap({ pageX, pageY, timestamp }: Tap): boolean {
  const isDoubleTap =
    previousTap !== null &&
    timestamp - previousTap.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < MAX_DISTANCE_POINTS;
  previousTap = { pageX, pageY, timestamp };
  return isDoubleTap;
}
