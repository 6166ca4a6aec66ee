import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { openSheet } from '@/stores/overlays';

import type { Logger, LoggerState } from './logger';

export const LoggerContext = createContext<Logger | null>(null);

export function useLogger(): Logger {
    const logger = use(LoggerContext);
    if (!logger) throw new Error('A part of the logger is used outside it.');
    return logger;
}

/** Re-renders only when the selection, or one of its fields or items, changes. */
export const useLoggerState = <T,>(select: (state: LoggerState) => T) =>
    useStore(useLogger(), useShallow(select));

/** Sheets are drawn at the root, so they are handed the logger again. */
export const openLoggerSheet = (logger: Logger, title: string, content: ReactNode) =>
    openSheet(title, <LoggerContext value={logger}>{content}</LoggerContext>);
