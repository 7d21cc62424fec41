import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layoutStyles';

interface CardHeaderProps {
  title: string;
  children?: ReactNode;
}

export function CardHeader({ title, children }: CardHeaderProps): ReactNode {
  return (
    <View style={layout.spreadRow}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
