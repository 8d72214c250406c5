/** Works each answer out once: every point of a ring asks about the same level. */
export function remembered<T>(work: (level: number) => T): (level: number) => T {
  const known = new Map<number, T>();
  return (level) => {
    const answer = known.get(level) ?? work(level);
    known.set(level, answer);
    return answer;
  };
}
