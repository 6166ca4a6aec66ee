import { toInstant } from '@/domain/dates';

export const now = () => toInstant(Date.now());
