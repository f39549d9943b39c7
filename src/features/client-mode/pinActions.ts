import type { AccountThunk } from '../../store/createAccountStore';
import { getRetailer, setFailedPinCount } from '../settings/retailerRepository';
import {
  failedCountChanged,
  lockoutSecondsChanged,
  selectFailedPinCount,
  selectLockoutSeconds,
} from './pinLockSlice';
import { matchesStoredPin, storePin } from './pinSecret';

export const MAX_FAILED_PIN_COUNT = 5;
const LOCKOUT_SECONDS = 60;
const COUNTDOWN_INTERVAL_MS = 250;

function recordFailedCount(failedCount: number): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(failedCountChanged(failedCount));
    // On a full disk the count in memory still applies, and staff can still unlock.
    await setFailedPinCount(database, failedCount).catch(() => undefined);
  };
}

function clearLockout(): AccountThunk<Promise<void>> {
  return dispatch => {
    dispatch(lockoutSecondsChanged(0));
    return dispatch(recordFailedCount(0));
  };
}

/** Counts down on the monotonic clock, so that changing the tablet's time has no effect. */
function startLockoutIfDue(): AccountThunk {
  return (dispatch, getState, { closeSignal }) => {
    if (selectFailedPinCount(getState()) < MAX_FAILED_PIN_COUNT) {
      return;
    }
    const deadlineMs = performance.now() + LOCKOUT_SECONDS * 1000;
    dispatch(lockoutSecondsChanged(LOCKOUT_SECONDS));
    const timer = setInterval(() => {
      const remainingSeconds = Math.ceil((deadlineMs - performance.now()) / 1000);
      if (selectLockoutSeconds(getState()) === 0) {
        clearInterval(timer);
      } else if (remainingSeconds > 0) {
        dispatch(lockoutSecondsChanged(remainingSeconds));
      } else {
        void dispatch(clearLockout());
      }
    }, COUNTDOWN_INTERVAL_MS);
    closeSignal.addEventListener('abort', () => clearInterval(timer));
  };
}

/** Loads the stored count at launch. A lockout that was running starts again in full. */
export function restorePinLock(): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const retailer = await getRetailer(database);
    dispatch(failedCountChanged(retailer?.failedPinCount ?? 0));
    dispatch(startLockoutIfDue());
  };
}

/** Resolves to whether `pin` is right. It is always false during a lockout. */
export function verifyPin(pin: string): AccountThunk<Promise<boolean>> {
  return async (dispatch, getState, account) => {
    const failedCount = selectFailedPinCount(getState());
    if (failedCount >= MAX_FAILED_PIN_COUNT) {
      return false;
    }
    // Counted before the check, so that killing the app does not refund a guess.
    await dispatch(recordFailedCount(failedCount + 1));
    try {
      const isMatch = await matchesStoredPin(account, pin);
      if (isMatch) {
        await dispatch(recordFailedCount(0));
      }
      return isMatch;
    } finally {
      dispatch(startLockoutIfDue());
    }
  };
}

export function replacePin(pin: string): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, account) => {
    await storePin(account, pin);
    await dispatch(clearLockout());
  };
}
