import { and, count, eq, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { equipmentProfiles, setEntries } from '@/db/schema';
import { upsert } from '@/db/upsert';
import type { EquipmentProfile } from '@/domain/workout/model';

export const listProfiles = (db: Db): Promise<EquipmentProfile[]> =>
    db.select().from(equipmentProfiles).orderBy(equipmentProfiles.name);

/** Each set column that the edit moves, with the old value that marks a set as affected. */
const movedColumns = (old: EquipmentProfile, edited: EquipmentProfile) =>
    (
        [
            { column: 'implements', from: old.implements, to: edited.implements },
            { column: 'implementKg', from: old.implementKg, to: edited.implementKg },
            { column: 'weightKg', from: old.barKg, to: edited.barKg },
        ] as const
    )
        // Emptying the implement's weight only means that it is typed per set from now on.
        .filter(({ column, from, to }) => from !== to && (column !== 'implementKg' || (from && to)))
        .map(({ column, from, to }) => ({
            column,
            to,
            matches: sql`${setEntries[column]} is ${from}`,
        }));

const onProfile = (profile: EquipmentProfile, condition: SQL | undefined) =>
    and(eq(setEntries.equipmentProfileId, profile.id), condition);

/** How many sets a recompute would change. A set with a weight of its own keeps it. */
export async function countAffectedSets(db: Db, old: EquipmentProfile, edited: EquipmentProfile) {
    const matches = movedColumns(old, edited).map((move) => move.matches);
    if (matches.length === 0) return 0;
    const [affected] = await db
        .select({ count: count() })
        .from(setEntries)
        .where(onProfile(old, or(...matches)));
    return affected?.count ?? 0;
}

/** Saves a profile and, given its old version, recomputes the sets that were logged with that. */
export async function saveProfile(
    db: Db,
    profile: EquipmentProfile,
    recomputeFrom: EquipmentProfile | null,
): Promise<void> {
    await upsert(db, equipmentProfiles, [profile]);
    if (!recomputeFrom) return;
    for (const { column, to, matches } of movedColumns(recomputeFrom, profile)) {
        await db
            .update(setEntries)
            .set({ [column]: to })
            .where(onProfile(profile, matches));
    }
}

/** Sets keep their own weights, so history is unchanged. */
export async function deleteProfile(db: Db, id: string): Promise<void> {
    await db.delete(equipmentProfiles).where(eq(equipmentProfiles.id, id));
}
