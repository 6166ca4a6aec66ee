import { sql } from 'drizzle-orm';

import type { Db } from '@/db/connection';
import { programs, sessions } from '@/db/schema';

export interface CurrentIds {
    activeProgramId: string | null;
    inProgressSessionId: string | null;
}

export async function readCurrentIds(db: Db): Promise<CurrentIds> {
    // Literals, not bound values: only so does SQLite pick the partial indexes.
    const [activeProgramId, inProgressSessionId] = await db.get<[string | null, string | null]>(sql`
        select (select "id" from ${programs} where "isActive" = 1),
               (select "id" from ${sessions} where "state" = 'in_progress')`);
    return { activeProgramId, inProgressSessionId };
}
