const nameOf = (date: string, part: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('en-GB', { ...part, timeZone: 'UTC' }).format(Date.parse(date));

/** "1 June", from YYYY-MM-DD. The parts are joined here because each system punctuates a whole date its own way. */
export const dayAndMonth = (date: string, month: 'long' | 'short' = 'long'): string =>
  `${Number(date.slice(8))} ${nameOf(date, { month })}`;

export const fullDate = (date: string): string => `${dayAndMonth(date)} ${date.slice(0, 4)}`;

/** "Thursday 7 January", with the month abbreviated if the whole is longer than `room` characters. */
export function headlineDate(date: string, room: number): string {
  const weekday = nameOf(date, { weekday: 'long' });
  const whole = `${weekday} ${dayAndMonth(date)}`;
  return whole.length <= room ? whole : `${weekday} ${dayAndMonth(date, 'short')}`;
}
