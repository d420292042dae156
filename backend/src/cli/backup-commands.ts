import { createBackup } from '../backup/create-backup';
import { restoreBackup } from '../backup/restore-backup';
import { countOf } from '../common/count-of';
import { OperatorError } from '../common/operator-error';
import { readSettings } from '../settings/read-settings';
import { Settings } from '../settings/settings';

/** Prints each new step, and its count once a second. */
function showProgress() {
  let last = { step: '', at: 0 };
  return (step: string, done: number) => {
    if (step === last.step && Date.now() - last.at < 1_000) return;
    last = { step, at: Date.now() };
    console.error(`${step}: ${done}…`);
  };
}

export async function backup(file: string): Promise<void> {
  const { rows, files, missing } = await createBackup(
    readSettings(Settings, process.env),
    file,
    showProgress(),
  );
  console.log(
    `Saved ${countOf(rows, 'row')} and ${countOf(files, 'file')} to ${file}. It holds secrets: keep it private.`,
  );
  // A failure, so that a script does not go on to delete the backups that still hold them.
  if (missing.length)
    throw new OperatorError(
      `DATA_DIR lacks ${countOf(missing.length, 'photo file')} that the database names, such as ${missing[0]}. The backup holds the rest. Take what is lost from an earlier backup.`,
    );
}

export async function restore(file: string): Promise<void> {
  const { rows, files } = await restoreBackup(
    readSettings(Settings, process.env),
    file,
    showProgress(),
  );
  console.log(`Restored ${countOf(rows, 'row')} and ${countOf(files, 'file')}`);
}
