import Papa from 'papaparse';

import { buildGear, buildRun } from '../../dev/sample/builders';
import { TODAY } from '../../test/clock';
import { serializeRunsCsv } from './runsCsv';

function exportRow(runFields, gear = [], unit = 'km') {
  return Papa.parse(serializeRunsCsv([buildRun(TODAY, runFields)], gear, unit), { header: true })
    .data[0];
}

test('the file has a byte-order mark, a header and CRLF line endings', () => {
  const shoe = buildGear();
  const run = buildRun(TODAY, { gearId: shoe.id, feel: 4, notes: 'Café, "loop"' });
  expect(serializeRunsCsv([run], [shoe], 'km')).toBe(
    '\ufeffdate,time,distance (km),duration (h:mm:ss),pace (min/km),calories (kcal),shoe,feel,notes\r\n' +
      '2027-01-09,07:00,5,0:27:30,5:30,350,Daily trainer,4,"Café, ""loop"""',
  );
});

test('distance and pace are in the runner’s unit', () => {
  expect(exportRow({ distanceM: 4828, durationS: 1620 }, [], 'mi')).toMatchObject({
    'distance (mi)': '3',
    'pace (min/mi)': '9:00',
  });
});

test.each(['=1+1', '-5 °C, windy', '+1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
  'the note %j stays text in a spreadsheet',
  (notes) => {
    expect(exportRow({ notes }).notes).toBe(`'${notes}`);
  },
);

test('a shoe name stays text in a spreadsheet', () => {
  const shoe = buildGear({ name: '=A1' });
  expect(exportRow({ gearId: shoe.id }, [shoe]).shoe).toBe("'=A1");
});

test('a note with line breaks is one cell', () => {
  expect(exportRow({ notes: 'one\ntwo\r\nthree' }).notes).toBe('one\ntwo\r\nthree');
});
