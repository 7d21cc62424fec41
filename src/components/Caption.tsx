import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Secondary text at caption size. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
