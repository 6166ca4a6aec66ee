import * as z from 'zod/mini';

import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { accept, reject, required, tidy, type Reader, type Reading } from '@/domain/typing/reading';
import { t } from '@/locale';
import { describeProblem } from '@/locale/problems';

const MOST_PROBLEMS_SHOWN = 30;
const LONGEST_QUOTE = 40;

export function explain(problem: string, value: unknown): string {
    if (value === undefined || value === null) return t('ai:reply.missing');
    return t('ai:reply.found', { problem, value: JSON.stringify(value).slice(0, LONGEST_QUOTE) });
}

/** Reads a JSON value, given as a number or as text, with one of the logger's readers. */
function readValue<T>(value: unknown, read: Reader<T>): Reading<T> {
    const isScalar = typeof value === 'string' || typeof value === 'number';
    return value === undefined || value === null || isScalar
        ? read(String(value ?? ''))
        : reject({ code: 'notScalar' });
}

export const optionalValue = <T>(read: Reader<T>) =>
    z.pipe(
        z._default(z.unknown(), null),
        z.transform((value, context): T | null => {
            const reading = readValue(value, read);
            if (reading.ok) return reading.value;
            const message = explain(describeProblem(reading.problem), value);
            context.issues.push({ code: 'custom', message, input: value });
            return z.NEVER;
        }),
    );

export const requiredValue = <T>(read: Reader<T>) =>
    optionalValue((text) => required(read(text))) as z.ZodMiniType<T>;

export const readName: Reader<string> = (text) => {
    const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
    return name.length > LIMITS.nameLength
        ? reject({ code: 'tooLong', limit: String(LIMITS.nameLength) })
        : accept(name || null);
};

/** One of a few words, or another name for one, in any case. */
export const readWord =
    <Word extends string>(
        words: readonly Word[],
        synonyms: Record<string, NoInfer<Word>> = {},
    ): Reader<Word> =>
    (text) => {
        const typed = tidy(text);
        const word = Object.hasOwn(synonyms, typed)
            ? synonyms[typed]
            : words.find((known) => known === typed);
        return word || !typed
            ? accept(word ?? null)
            : reject({ code: 'notOneOf', limit: words.join(', ') });
    };

export const formatVersion = requiredValue((text) =>
    Number(text) === 1 ? accept(1) : reject({ code: 'notOneOf', limit: '1' }),
);

export const objectOf = <Shape extends z.core.$ZodLooseShape>(shape: Shape) =>
    z.object(shape, { error: ({ input }) => explain(t('ai:reply.notObject'), input) });

/** The length is checked first, so that an overlong list is refused without being read. */
export const listOf = <Item extends z.ZodMiniType>(item: Item, min: number, max: number) =>
    z.pipe(
        z
            .array(z.unknown(), { error: ({ input }) => explain(t('ai:reply.notList'), input) })
            .check(
                z.minLength(min, t('ai:reply.emptyList')),
                z.maxLength(max, t('ai:reply.longList', { max })),
            ),
        z.array(item as z.ZodMiniType<z.output<Item>, unknown>),
    );

/** Gives the parsed reply, or refuses it with a line for each failing path. */
export function parseReply<T>(schema: z.ZodMiniType<T>, json: unknown): T {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
    const { issues } = result.error;
    const lines = issues
        .slice(0, MOST_PROBLEMS_SHOWN)
        .map(({ path, message }) => `${z.core.toDotPath(path)}: ${message}`);
    if (issues.length > lines.length)
        lines.push(t('ai:reply.more', { count: issues.length - lines.length }));
    throw new Refusal(lines.join('\n'));
}
