import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';

interface SheetProps {
  label: string;
  onClose: () => void;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const SLIDE_DISTANCE = 120;

/** A panel at the bottom of its parent, over a scrim that closes it. */
export function Sheet({ label, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) }));
  }, [translateY]);

  return (
    <View
      accessibilityViewIsModal
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.scrim, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  scrim: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
