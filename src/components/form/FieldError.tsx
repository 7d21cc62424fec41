import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Caption } from '../Caption';
import { Icon } from '../Icon';
import { layout } from '../layoutStyles';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <View accessible role="alert" style={layout.tightRow}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Caption weight="semibold" color="danger" style={layout.fill}>
        {message}
      </Caption>
    </View>
  );
}
