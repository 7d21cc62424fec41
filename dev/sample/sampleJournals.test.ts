import { serializeBackup } from '../../src/domain/backup';
import { validateBackup } from '../../src/domain/backupParser';
import { getRangeStartingOn, listDates } from '../../src/domain/dates';
import { createExtremeJournal } from './createExtremeJournal';
import { createSampleJournal } from './createSampleJournal';

test.each(listDates(getRangeStartingOn('2027-03-08', 7)))(
  'the sample journals of %s are valid backups',
  (today) => {
    for (const journal of [createSampleJournal(today), createExtremeJournal(today)]) {
      expect(() => validateBackup(JSON.parse(serializeBackup(journal)))).not.toThrow();
    }
  },
);
