import type { AppDriver } from './AppDriver';

/** Visits screens and calls `inspectState` on each. Screenshots and axe scans share these. */
type Scenario = (app: AppDriver, inspectState: (name: string) => Promise<void>) => Promise<void>;

const TABS = ['Today', 'Log', 'Stats', 'Plans', 'More'] as const;
const SECTIONS = ['gear', 'weight', 'goals', 'backup'] as const;

function createTour(query: string): Scenario {
  return async (app, inspectState) => {
    await app.openPreview(query);
    for (const tab of TABS) {
      await app.openTab(tab);
      await inspectState(tab.toLowerCase());
    }
    for (const section of SECTIONS) {
      await app.openSection(section);
      await inspectState(section);
      await app.tapButton(app.t('common.back'));
    }
  };
}

const visitRunForm: Scenario = async (app, inspectState) => {
  const { t } = app;
  await app.openPreview('sample');
  await app.tapButton(t('run.add'));
  await inspectState('blank');
  await app.tapButton(t('run.save'));
  await inspectState('required');
  await app.fillField(t('metrics.distance'), '9,99');
  await app.fillField(t('form.minutes'), '0500');
  await app.tapButton(t('run.save'));
  await inspectState('invalid-pace');
  await app.tapButton(t('run.raceOffers.10k'));
  await app.fillField(t('form.minutes'), '49');
  await app.tapRow(t('run.feelScore', { feel: 4 }));
  await app.tapRow(`${t('gear.kinds.shoe')}:`);
  await inspectState('shoe-picker');
  await app.tapElement(app.page.getByLabel('Trail pair', { exact: true }));
  await app.tapRow(t('run.dateAndTime'));
  await inspectState('date-picker');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('common.close'));
  await inspectState('discard');
  await app.tapButton(t('form.keepEditing'));
  await app.setOption('fail', 'write');
  await app.tapButton(t('run.save'));
  await inspectState('failed-save');
  await app.setOption('fail', '');
  await app.tapButton(t('run.save'));
  await inspectState('new-record');
};

const visitLog: Scenario = async (app, inspectState) => {
  const { t } = app;
  await app.openPreview('sample');
  await app.openTab('Stats');
  await app.tapElement(app.page.getByRole('radio').last());
  await app.tapElement(app.page.getByTestId('chart-slot').nth(23));
  await inspectState('stats-30-days');
  await app.tapRow(t('records.titles.5k'));
  await inspectState('run-detail');
  await app.tapButton(t('common.edit'));
  await inspectState('edit-run');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.back'));
  await app.openTab('Log');
  await app.tapButton(t('log.earlier'));
  await app.tapButton('2026');
  await inspectState('month-picker');
  await app.tapButton(t('common.close'));
  await app.dragByTouch(app.page.getByRole('button', { name: '/km' }).nth(1), -120, 0);
  await inspectState('swipe');
  await app.tapButton(t('common.delete'));
  await inspectState('undo');
};

const visitPlans: Scenario = async (app, inspectState) => {
  const { t } = app;
  await app.openPreview('sample');
  await app.tapRow('City half marathon');
  await inspectState('detail');
  await app.tapRow(t('plans.dayStatuses.pending'));
  await inspectState('day');
  await app.tapRow('River loop');
  await app.tapButton(t('plans.actions'));
  await inspectState('actions');
  await app.tapButton(t('plans.edit'));
  await inspectState('edit');
  await app.tapRow(t('workouts.long'));
  await inspectState('workout');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.back'));
  await inspectState('today-done');
  await app.openTab('Plans');
  await app.tapRow('Faster 10K');
  await inspectState('draft');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('plans.new'));
  await app.tapButton(t('plans.save'));
  await inspectState('new');
};

const visitForms: Scenario = async (app, inspectState) => {
  const { t } = app;
  await app.openPreview('sample');
  const forms = [
    ['gear', 'Daily trainer', 'gear'],
    ['weight', 'Before breakfast', 'weight'],
    ['goals', '160', 'distance-goal'],
    ['goals', '55:00', 'race-goal'],
  ] as const;
  for (const [section, rowText, name] of forms) {
    await app.openSection(section);
    await app.tapRow(rowText);
    await inspectState(name);
    await app.tapButton(t('common.close'));
    await app.tapButton(t('common.back'));
  }
};

const visitSettings: Scenario = async (app, inspectState) => {
  const { t, page } = app;
  await app.openPreview('sample&security=passcode');
  await app.openSection('settings');
  await inspectState('no-biometrics');
  await app.tapButton(t('common.back'));
  await app.openSection('backup');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapRow(t('backup.operations.importJson'));
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from('{"app":') });
  await inspectState('invalid-backup');
  await app.tapButton(t('common.back'));
  await app.setOption('security', 'biometric');
  await app.openSection('settings');
  await app.tapElement(page.getByRole('switch'));
  await inspectState('prompt');
  await app.tapButton('Recognised');
  await inspectState('lock-enabled');
  await page.reload();
  await app.tapButton('Not recognised');
  await inspectState('locked');
};

const visitErrors: Scenario = async (app, inspectState) => {
  await app.openPreview('fail=open');
  await inspectState('startup');
  await app.openPreview('fail=read');
  for (const tab of TABS) {
    await app.openTab(tab);
    await inspectState(tab.toLowerCase());
  }
};

const visitExtremeDetails: Scenario = async (app, inspectState) => {
  await app.openPreview('sample=extreme');
  await app.openTab('Log');
  await app.tapRow('48:00:00');
  await inspectState('run');
  await app.tapButton(app.t('common.edit'));
  await inspectState('run-form');
  await app.tapButton(app.t('common.close'));
  await app.tapRow('The long road');
  await inspectState('plan');
  await app.tapRow(app.t('plans.dayStatuses.done'));
  await inspectState('plan-day');
};

export const SCENARIOS: Record<string, Scenario> = {
  empty: createTour(''),
  filled: createTour('sample'),
  extreme: createTour('sample=extreme'),
  extremeDetails: visitExtremeDetails,
  runForm: visitRunForm,
  log: visitLog,
  plans: visitPlans,
  forms: visitForms,
  settings: visitSettings,
  errors: visitErrors,
};
