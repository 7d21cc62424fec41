import { useSyncExternalStore, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import type { IconName } from '../../src/components/Icon';
import { IconTile } from '../../src/components/IconTile';
import { layout } from '../../src/components/layoutStyles';
import { useColors } from '../../src/theme/ThemeProvider';
import { spacing } from '../../src/theme/tokens';

export interface DialogAction<Value> {
  label: string;
  value: Value;
}

interface Dialog<Value> {
  icon?: IconName;
  title: string;
  message: string;
  /** The first action is emphasized, and Escape selects the last. */
  actions: DialogAction<Value>[];
}

let openDialogs: Dialog<() => void>[] = [];
const listeners = new Set<() => void>();

function setOpenDialogs(dialogs: Dialog<() => void>[]): void {
  openDialogs = dialogs;
  listeners.forEach((listener) => listener());
}

function subscribeToDialogs(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves to the value of the selected action. */
export function showDialog<Value>(dialog: Dialog<Value>): Promise<Value> {
  return new Promise((resolve) => {
    const actions = dialog.actions.map(({ label, value }) => ({
      label,
      value: () => {
        setOpenDialogs(openDialogs.slice(0, -1));
        resolve(value);
      },
    }));
    setOpenDialogs([...openDialogs, { ...dialog, actions }]);
  });
}

/** Renders the stand-in for the system's dialogs. */
export function DialogHost(): ReactNode {
  const colors = useColors();
  const dialog = useSyncExternalStore(subscribeToDialogs, () => openDialogs.at(-1));
  if (!dialog) return null;

  return (
    <Modal
      key={dialog.title}
      transparent
      aria-label={dialog.title}
      onRequestClose={dialog.actions.at(-1)?.value}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={layout.tightStack}>
          <View style={[layout.centeredStack, styles.text]}>
            {dialog.icon && <IconTile icon={dialog.icon} tone="primary" size={72} />}
            <AppText role="heading" variant="heading" align="center">
              {dialog.title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {dialog.message}
            </AppText>
          </View>
          {dialog.actions.map(({ label, value: selectAction }, index) => (
            <Button
              key={label}
              variant={index === 0 ? 'filled' : 'neutral'}
              label={label}
              onPress={selectAction}
            />
          ))}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
  text: { padding: spacing.sm, paddingBottom: spacing.md },
});
