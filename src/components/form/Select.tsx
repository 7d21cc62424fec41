import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionSheet } from '../../hooks/useActionSheet';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useColors } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { Icon } from '../Icon';
import { IconTile, type IconAppearance } from '../IconTile';
import { layout } from '../layoutStyles';
import { Touchable } from '../Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  appearance?: IconAppearance;
}

interface SelectProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its text, rather than to the free width of its row. */
  fitsContent?: boolean;
}

const MAX_MENU_WIDTH = 366;

/** The dropdown's own trigger has no role and no press feedback, so a `Touchable` opens it. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  fitsContent,
}: SelectProps<Value>): ReactNode {
  const colors = useColors();
  const menuStyle = {
    width: Math.min(MAX_MENU_WIDTH, useWindowDimensions().width - spacing.xl),
    marginBottom: useSafeAreaInsets().bottom + spacing.md,
    backgroundColor: colors.surface,
  };
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isCovered = useIsCovered();
  const showActionSheet = useActionSheet();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  useEffect(() => {
    if (isCovered) dropdownRef.current?.close();
  }, [isCovered]);

  async function openMenu(): Promise<void> {
    Keyboard.dismiss();
    // The dropdown's menu is one element to VoiceOver, so its options cannot be reached there.
    const usesVoiceOver =
      Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (usesVoiceOver) showActionSheet(label, options, selectOption);
    else dropdownRef.current?.open();
  }

  function selectOption(option: SelectOption<Value>): void {
    void selectionAsync();
    onChange(option.value);
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <View
        style={[layout.row, styles.option, isSelected && { backgroundColor: colors.background }]}
      >
        {option.appearance && <IconTile {...option.appearance} size={36} />}
        <View style={layout.fill}>
          <AppText weight="semibold">{option.label}</AppText>
          {option.caption !== undefined && <Caption>{option.caption}</Caption>}
        </View>
        {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      </View>
    );
  }

  return (
    <View style={!fitsContent && styles.container}>
      <View aria-hidden={!isOpen} style={StyleSheet.absoluteFill}>
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          dropdownPosition="bottom"
          autoScroll={false}
          accessibilityLabel={isOpen ? label : undefined}
          // The library writes an index into each item.
          data={options.map((option) => ({ ...option }))}
          labelField="label"
          valueField="value"
          placeholder=""
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          onChange={selectOption}
          renderItem={renderOption}
          renderRightIcon={() => null}
          flatListProps={{
            accessibilityLabel: label,
            ListHeaderComponent: (
              <AppText role="heading" variant="heading" style={styles.menuTitle}>
                {label}
              </AppText>
            ),
          }}
          activeColor={colors.surface}
          backgroundColor={colors.scrim}
          style={layout.fill}
          selectedTextStyle={styles.hidden}
          containerStyle={[styles.menu, menuStyle]}
        />
      </View>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isOpen}
        onPress={openMenu}
        style={[layout.tightRow, styles.trigger]}
      >
        <AppText
          color={fitsContent ? 'text' : 'textSecondary'}
          weight={fitsContent ? 'semibold' : 'regular'}
          align="right"
          numberOfLines={2}
          style={layout.shrink}
        >
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minWidth: 96 },
  trigger: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  hidden: { display: 'none' },
  // On a wide screen the library ignores `mode` and would anchor the menu to its trigger.
  menu: {
    left: 0,
    alignSelf: 'center',
    marginTop: 'auto',
    maxHeight: '70%',
    borderWidth: 0,
    borderRadius: radii.hero,
    padding: spacing.sm,
    overflow: 'hidden',
  },
  menuTitle: { padding: spacing.md },
  option: {
    minHeight: 52,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
