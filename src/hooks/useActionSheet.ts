import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS } from 'react-native';

import { useIsCovered } from './useIsCovered';

type ShowActionSheet = <Option extends { label: string }>(
  title: string,
  options: Option[],
  onSelect: (option: Option) => void,
) => void;

/** Returns a function that opens the iOS action sheet. The lock screen dismisses the sheet. */
export function useActionSheet(): ShowActionSheet {
  const { t } = useTranslation();
  const isCovered = useIsCovered();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isCovered && isOpen) ActionSheetIOS.dismissActionSheet();
  }, [isCovered, isOpen]);

  return (title, options, onSelect) => {
    const labels = [...options.map((option) => option.label), t('common.cancel')];
    setIsOpen(true);
    ActionSheetIOS.showActionSheetWithOptions(
      { title, options: labels, cancelButtonIndex: options.length },
      (index) => {
        setIsOpen(false);
        const option = options[index];
        if (option) onSelect(option);
      },
    );
  };
}
