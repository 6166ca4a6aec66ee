import { Refusal } from '@/domain/refusal';
import type { Problem } from '@/domain/typing/reading';

import { t } from '.';

export const describeProblem = (problem: Problem): string =>
    t(`problem.${problem.code}`, { limit: '', units: '', ...problem });

/** Drizzle wraps SQLite's message in one that lists the whole statement. */
const rootCause = (error: unknown): unknown =>
    error instanceof Error && error.cause ? rootCause(error.cause) : error;

export function describeError(error: unknown): string {
    if (error instanceof Refusal) return error.message;
    const cause = rootCause(error);
    const message = cause instanceof Error ? cause.message : String(cause);
    const isStorageFull = /disk is full|no space left|enough space|ENOSPC|quota/i.test(message);
    return isStorageFull ? t('errors.storageFull') : message;
}
