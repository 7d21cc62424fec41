import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** Most queries finish sooner, so the indicator does not flash. */
const INDICATOR_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.xxl },
});
