import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { showToast } from '../store/uiSlice';
import { useAppDispatch } from './useAppStore';

/** Returns a function that reports a completed change with a toast and a haptic. */
export function useSuccessToast(): (message: string, details?: string[]) => void {
  const dispatch = useAppDispatch();
  return (message, details) => {
    dispatch(showToast({ kind: 'success', message, details }));
    void notificationAsync(NotificationFeedbackType.Success);
  };
}
