import { checksMigration } from './001Checks';
import { examMigration } from './002Exam';
import { deadlinesMigration } from './003Deadlines';
import { alertsMigration } from './004Alerts';

/** Append only: `PRAGMA user_version` holds the number of entries that a device has applied. */
export const migrations = [checksMigration, examMigration, deadlinesMigration, alertsMigration];
