/** Saves and cuts are keyed by this id, so its form never changes. */
export const chapterIdOf = (seasonOrder: number, index: number): string =>
  `s${seasonOrder}-${String(index).padStart(3, '0')}`;

export const actIdOf = (seasonOrder: number, number: number): string => `s${seasonOrder}-act-${number}`;
