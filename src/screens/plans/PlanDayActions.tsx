import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { RunRow } from '../../components/RunRow';
import { SectionHeader } from '../../components/SectionHeader';
import { acceptsNewRuns } from '../../domain/plan';
import { canLogWorkout } from '../../domain/planDay';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendar';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import {
  useLinkRunMutation,
  useMarkPlanDayMutation,
  useResetPlanDayMutation,
  type PlanDayDetail,
} from '../../store/plansApi';
import { useColors } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

interface PlanDayActionsProps {
  detail: PlanDayDetail;
}

export function PlanDayActions({ detail }: PlanDayActionsProps): ReactNode {
  const { day, linkedRun, linkableRuns } = detail;
  const planDayId = day.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCalendar();
  const { runAction } = useAsyncAction();
  const showSuccess = useSuccessToast();
  const [linkRun] = useLinkRunMutation();
  const [markPlanDay] = useMarkPlanDayMutation();
  const [resetPlanDay] = useResetPlanDayMutation();
  const runStyle = [styles.run, { borderColor: useColors().border }];

  /** Returns a handler that runs `mutate`, closes the sheet and shows `successMessage`. */
  function createHandler(
    mutate: () => { unwrap: () => Promise<void> },
    successMessage: string,
  ): () => Promise<void> {
    return () =>
      runAction(async () => {
        await mutate().unwrap();
        navigation.goBack();
        showSuccess(successMessage);
      });
  }

  const handleReset = createHandler(() => resetPlanDay(planDayId), t('plans.dayReopened'));
  const handleSkip = createHandler(
    () => markPlanDay({ planDayId, status: 'skipped' }),
    t('plans.daySkipped'),
  );
  const handleDone = createHandler(
    () => markPlanDay({ planDayId, status: 'done' }),
    t('plans.dayDone'),
  );

  if (day.status === 'done') {
    return (
      <>
        {linkedRun && (
          <RunRow
            run={linkedRun}
            style={runStyle}
            onPress={() =>
              navigation.dispatch(StackActions.replace('RunDetail', { runId: linkedRun.id }))
            }
          />
        )}
        <Button
          variant="soft"
          label={t(linkedRun ? 'plans.unlinkRun' : 'plans.markNotDone')}
          onPress={handleReset}
        />
      </>
    );
  }

  const isCrossDay = day.type === 'cross';
  return (
    <>
      {linkableRuns.length > 0 && <SectionHeader title={t('plans.linkRun')} />}
      {linkableRuns.map((run) => (
        <RunRow
          key={run.id}
          run={run}
          style={runStyle}
          onPress={createHandler(() => linkRun({ planDayId, runId: run.id }), t('plans.dayDone'))}
        />
      ))}
      {!acceptsNewRuns(day.planStatus) && <Caption>{t('plans.inactiveHint')}</Caption>}
      {isCrossDay && day.date <= today && (
        <Button label={t('plans.markDone')} onPress={handleDone} />
      )}
      {canLogWorkout(day, today) && (
        <Button
          variant={isCrossDay ? 'soft' : 'filled'}
          label={t('plans.logWorkout')}
          onPress={() => navigation.dispatch(StackActions.replace('RunForm', { planDayId }))}
        />
      )}
      {day.status === 'skipped' ? (
        <Button variant="soft" label={t('plans.undoSkip')} onPress={handleReset} />
      ) : (
        <Button variant="soft" label={t('plans.skipDay')} onPress={handleSkip} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  run: { borderWidth: 1.5, borderRadius: radii.card },
});
