import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormActions } from '../../hooks/useFormActions';
import { Button } from '../Button';
import { layout } from '../layoutStyles';
import { Notice } from '../Notice';

interface SaveButtonProps {
  label: string;
  actions: FormActions;
  onSave: () => Promise<unknown>;
}

export function SaveButton({ label, actions, onSave }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-busy={actions.isPending} style={layout.tightStack}>
      {actions.hasFailed && (
        <Notice title={t('errors.saveFailed')} message={t('errors.saveFailedMessage')} />
      )}
      <Button label={label} onPress={() => actions.runAction(onSave)} />
    </View>
  );
}
