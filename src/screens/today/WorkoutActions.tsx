import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import type { PlanDay } from '../../domain/planDay';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useMarkPlanDayMutation } from '../../store/plansApi';
import { spacing } from '../../theme/tokens';

interface WorkoutActionsProps {
  day: PlanDay;
  hasRunToday: boolean;
}

/** The ways to complete today's pending workout. */
export function WorkoutActions({ day, hasRunToday }: WorkoutActionsProps): ReactNode {
  const planDayId = day.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAsyncAction();
  const showSuccess = useSuccessToast();
  const [markPlanDay] = useMarkPlanDayMutation();

  async function markDone(): Promise<void> {
    await markPlanDay({ planDayId, status: 'done' }).unwrap();
    showSuccess(t('plans.dayDone'));
  }

  if (day.type === 'cross') {
    return (
      <Button variant="soft" label={t('plans.markDone')} onPress={() => runAction(markDone)} />
    );
  }
  return (
    <>
      <Button
        variant="soft"
        label={t('plans.logWorkout')}
        onPress={() => navigation.navigate('RunForm', { planDayId })}
      />
      {hasRunToday && (
        <View style={styles.link}>
          <TextButton
            variant="caption"
            label={t('plans.linkRun')}
            onPress={() => navigation.navigate('PlanDay', { planDayId })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', marginVertical: -spacing.md },
});
