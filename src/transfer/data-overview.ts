import type { Db } from '@/db/connection';
import { readDeviceState } from '@/records/app-meta';

import { findSafetyCopy } from './backup/restore';
import { readLatestSnapshot } from './programs/snapshots';
import { listDamagedFiles } from './rescue/damaged-files';

/** What the Data screen can offer right now. */
export const readDataOverview = async (db: Db) => ({
    ...(await readDeviceState(db)),
    snapshot: await readLatestSnapshot(db),
    safetyCopy: await findSafetyCopy(),
    damagedFiles: await listDamagedFiles(),
});
