import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing, textVariants } from '../theme/tokens';

interface PickerModalProps {
  onCancel: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

/** Presents an inline picker above a form, with Cancel and Done. */
export function PickerModal({ onCancel, onConfirm, children }: PickerModalProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.container, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={styles.container} onPress={onCancel} />
        <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom }]}>
          <View style={styles.toolbar}>
            <TouchableOpacity accessibilityRole="button" style={styles.action} onPress={onCancel}>
              <Text style={[textVariants.body, { color: colors.primary }]}>
                {t('common.cancel')}
              </Text>
            </TouchableOpacity>
            <TouchableOpacity accessibilityRole="button" style={styles.action} onPress={onConfirm}>
              <Text style={[textVariants.heading, { color: colors.primary }]}>
                {t('common.done')}
              </Text>
            </TouchableOpacity>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  action: { padding: spacing.lg },
});
