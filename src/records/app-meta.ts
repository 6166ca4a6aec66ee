import type { Db } from '@/db/connection';
import { appMeta } from '@/db/schema';

export type DeviceState = Pick<
    typeof appMeta.$inferSelect,
    'lastZipPath' | 'lastZipAt' | 'pendingSettings'
>;

export async function readDeviceState(db: Db): Promise<DeviceState> {
    const {
        lastZipPath = null,
        lastZipAt = null,
        pendingSettings = null,
    } = (await db.select().from(appMeta).get()) ?? {};
    return { lastZipPath, lastZipAt, pendingSettings };
}

export async function saveDeviceState(db: Db, changes: Partial<DeviceState>): Promise<void> {
    await db.update(appMeta).set(changes);
}
