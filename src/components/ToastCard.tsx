import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Run } from '../domain/run';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch } from '../hooks/useAppStore';
import { useSuccessToast } from '../hooks/useSuccessToast';
import { useRestoreRunMutation } from '../store/runsApi';
import { showToast, type Toast } from '../store/uiSlice';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing, TAB_BAR_HEIGHT, TOAST_HEIGHT } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface ToastCardProps {
  toast: Toast;
}

export function ToastCard({ toast }: ToastCardProps): ReactNode {
  const { kind, message, details = [], undoRun } = toast;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const showSuccess = useSuccessToast();
  const [restoreRun] = useRestoreRunMutation();
  useAnnouncement([message, ...details].join('. '));

  async function undoDeletion(run: Run): Promise<void> {
    const { error } = await restoreRun(run);
    if (error)
      dispatch(showToast({ kind: 'error', message: t('run.restoreFailed'), undoRun: run }));
    else showSuccess(t('run.restored'));
  }

  // A toast with an action is within reach of the thumb; any other lets touches through.
  const position = undoRun
    ? { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.md }
    : [styles.passive, { top: insets.top + spacing.sm }];
  const surfaceStyle = {
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px -6px ${colors.scrim}`,
  };

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[layout.row, styles.toast, surfaceStyle, position]}
    >
      <Icon
        name={kind === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color="onInverseSurface"
      />
      <View accessible role="alert" style={styles.text}>
        <AppText weight="semibold" color="onInverseSurface">
          {message}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" color="onInverseSurface">
            {detail}
          </AppText>
        ))}
      </View>
      {undoRun && (
        <Touchable onPress={() => undoDeletion(undoRun)} style={styles.action}>
          <AppText weight="bold" color="onInverseSurface" style={styles.actionLabel}>
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: TOAST_HEIGHT,
    borderRadius: radii.button,
    padding: spacing.lg,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, gap: spacing.xs },
  action: { margin: -spacing.lg, marginLeft: 0, padding: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
