import validBackup from '../../test/fixtures/backup-v1.json';
import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';
import en from './locales/en.json';

/** Replaces each translation with the sorted list of its placeholders. */
function getShape(resource) {
  if (typeof resource === 'string')
    return resource === '' ? null : (resource.match(/{{.+?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(resource).map(([key, value]) => [key, getShape(value)]));
}

test.each(['de', 'es', 'fr'])('%s has every English key with the same placeholders', (language) => {
  expect(getShape(createI18n(language).getResourceBundle(language, 'translation'))).toEqual(
    getShape(en),
  );
});

test('every backup key has a label for error messages', () => {
  const records = [
    validBackup,
    ...Object.values(validBackup)
      .flat()
      .filter((value) => typeof value === 'object'),
  ];
  expect(new Set(Object.keys(en.backup.fields))).toEqual(new Set(records.flatMap(Object.keys)));
});

test.each([
  ['en', 0, '0 runs'],
  ['en', 1, '1 run'],
  ['de', 1200, '1.200 Läufe'],
  ['es', 2, '2 carreras'],
  ['fr', 0, '0 sortie'],
])('in %s, a count of %i reads "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('counts.runs', { count })).toBe(expectedText);
});

test.each(['A & <B>', '{{name}}', '$t(run.add)', '$&'])(
  'the name %j is inserted as text',
  (name) => {
    expect(createI18n('en').t('gear.alerts.nearLimit', { name })).toBe(`${name} is nearly worn.`);
  },
);

test.each([
  [['ja-JP', 'fr-CA'], 'fr'],
  [['ja-JP'], 'en'],
])('the device languages %j resolve to %s', (tags, expectedLanguage) => {
  expect(resolveLanguage(...tags)).toBe(expectedLanguage);
});
