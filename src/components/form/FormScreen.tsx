import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormActions } from '../../hooks/useFormActions';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { layout } from '../layoutStyles';
import { ScreenFrame, useBottomPadding } from '../ScreenFrame';
import { StackHeader } from '../StackHeader';
import { SaveButton } from './SaveButton';

interface FormScreenProps {
  title: string;
  saveLabel: string;
  actions: FormActions;
  onSave: () => Promise<unknown>;

  children: ReactNode;
}

/** A modal form whose save button stays above the keyboard. */
export function FormScreen({
  title,
  saveLabel,
  actions,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [footerHeight, handleFooterLayout] = useLayoutSize('height');

  return (
    <ScreenFrame header={<StackHeader title={title} isModal />}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={layout.screenContent}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={handleFooterLayout}
        style={[
          styles.footer,
          { backgroundColor: colors.background, borderColor: colors.border, paddingBottom },
        ]}
      >
        <SaveButton label={saveLabel} actions={actions} onSave={onSave} />
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
