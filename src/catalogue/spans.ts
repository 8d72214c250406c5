import type { Span } from './schema';

export const plainText = (line: readonly Span[]): string => line.map(({ text }) => text).join('');
