import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/Caption';
import { FieldRow } from '../../components/form/FieldRow';
import { Input } from '../../components/form/Input';
import { layout } from '../../components/layoutStyles';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_FONT_SCALE, fonts, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useLiveRun, type RunFieldsProps } from './useLiveRun';

/** An empty field selects the estimate, which is shown as its placeholder. */
export function CaloriesField(props: RunFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { value, error, onChange, onBlur, registerInput } = useFormField(
    props.form,
    'manualCalories',
  );
  const { estimatedCalories } = useLiveRun(props);

  return (
    <FieldRow icon="flame-outline" label={t('metrics.calories')} error={error}>
      <View style={[layout.tightRow, styles.control]}>
        <Caption align="right" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layout.fill}>
          {value.text.trim() === '' ? t('metrics.estimated') : 'kcal'}
        </Caption>
        <Input
          ref={registerInput}
          label={t('metrics.calories')}
          value={value.text}
          placeholder={formatNumber(estimatedCalories ?? 0)}
          keyboardType="number-pad"
          selectTextOnFocus
          hasError={error !== undefined}
          onChangeText={(text) => onChange({ text, exactValue: null })}
          onBlur={onBlur}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.input}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, minWidth: 146 },
  input: {
    width: 72,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.semibold,
    textAlign: 'center',
  },
});
