import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export interface FormActions extends AsyncAction {
  hasFailed: boolean;
  /** Leaves the screen without the discard confirmation. */
  closeForm: (navigationAction?: NavigationAction) => void;
}

/** Runs a form's save and delete actions, and asks before a changed form is left. */
export function useFormActions(isDirty: boolean): FormActions {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isClosedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { runAction, isPending } = useAsyncAction(() => setHasFailed(true));

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    isPending,
    hasFailed,
    runAction: async (action) => {
      if (isClosedRef.current) return;
      setHasFailed(false);
      await runAction(action);
    },
    closeForm: (navigationAction = CommonActions.goBack()) => {
      isClosedRef.current = true;
      Keyboard.dismiss();
      navigation.dispatch(navigationAction);
    },
  };
}
