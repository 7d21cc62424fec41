import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight } from '../domain/dates';
import { refreshDay } from '../store/refreshDay';
import { useAppDispatch } from './useAppStore';

/** Refreshes the current day at midnight and on each return to the foreground. */
export function useDayRollover(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer = setTimeout(refreshAndReschedule, getMillisecondsUntilMidnight());

    function refreshAndReschedule(): void {
      void dispatch(refreshDay());
      clearTimeout(timer);
      timer = setTimeout(refreshAndReschedule, getMillisecondsUntilMidnight());
    }

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshAndReschedule();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
