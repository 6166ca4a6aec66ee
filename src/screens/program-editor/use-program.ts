import { useLocalSearchParams } from 'expo-router';

import type { Program } from '@/domain/program';
import { useRead, useWrite } from '@/hooks/use-diary';
import { readProgram } from '@/records/programs/read';
import { editProgram } from '@/records/programs/write';

export type EditProgram = (edit: (program: Program) => Program) => Promise<void>;

/** The program that the route names, and a way to change it. */
export function useProgram() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const write = useWrite();
    const edit: EditProgram = (change) => write(editProgram, id, change);
    return { query: useRead(readProgram, id), edit };
}
