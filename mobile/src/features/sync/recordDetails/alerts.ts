import type { DetailBuilders } from './types';

export const alertDetails = { 'alert.read': () => ({}) } satisfies Partial<DetailBuilders>;
