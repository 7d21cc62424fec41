import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import type { RecordKind } from '../../domain/records';
import type { Run } from '../../domain/run';
import { getStartDate } from '../../domain/startTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { describeRecordValue, joinValueAndUnit } from '../../i18n/descriptions';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';

interface RecordTileProps {
  kind: RecordKind;
  run: Run | null;
}

/** Longer text, such as "500.00 km", needs the smaller style to fit a tile. */
const MAX_LARGE_TEXT_LENGTH = 8;

export function RecordTile({ kind, run }: RecordTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const tone = tones[run ? 'accent' : 'neutral'];
  const tileStyle: ViewStyle = {
    backgroundColor: useColors()[tone.background],
    flexBasis: useIsCompact() ? '45%' : '30%',
  };
  const title = t(`records.titles.${kind}`);
  const shortTitle = kind === 'longestRun' || kind === 'fastestPace' ? title : t(`races.${kind}`);
  const value = run ? describeRecordValue(kind, run, formatters) : { value: '–' };
  const valueText = joinValueAndUnit(value);
  const caption = run
    ? formatters.formatDate(getStartDate(run.startedAt), 'short', 'always')
    : t('records.notYet');

  const content = (
    <>
      <AppText variant="label" weight="bold" color={tone.foreground} align="center">
        {shortTitle}
      </AppText>
      <ValueText
        {...value}
        variant={valueText.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'value'}
        align="center"
      />
      <AppText variant="label" weight="regular" color="textSecondary" align="center">
        {caption}
      </AppText>
    </>
  );

  if (run === null) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${title}: ${caption}`}
        style={[styles.tile, tileStyle]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${title}: ${valueText}, ${caption}`}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      style={[styles.tile, tileStyle]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.field,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
});
