import { Refusal } from '@/domain/refusal';
import type { Problem } from '@/domain/typing/reading';

import { t } from '.';

export const describeProblem = (problem: Problem): string =>
    t(`problem.${problem.code}`, { limit: '', units: '', ...problem });

/** Drizzle wraps SQLite's message in one that lists the whole statement. */
const rootCause = (error: unknown): unknown =>
    error instanceof Error && error.cause ? rootCause(error.cause) : error;

function causeOf(error: unknown): string {
    const cause = rootCause(error);
    return cause instanceof Error ? cause.message : String(cause);
}

export const isStorageFull = (error: unknown) =>
    /disk is full|no space left|enough space|ENOSPC|quota/i.test(causeOf(error));

export function describeError(error: unknown): string {
    if (error instanceof Refusal) return error.message;
    if (isStorageFull(error)) return t('errors.storageFull');
    const cause = causeOf(error);
    if (/malformed|not a database/i.test(cause)) return t('errors.damaged', { cause });
    return /permission|EACCES|not allowed/i.test(cause) ? t('errors.fileAccess', { cause }) : cause;
}
