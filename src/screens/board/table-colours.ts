import { useSettings } from '../../state/player-context';
import { useScheme } from '../../ui/theme';
import { COLOURS } from '../../ui/tokens';

/** `bed` is the floor of the frame. All are dark enough for the light text that lies on them. */
export const TABLE_COLOURS = [
  {
    name: 'Baize',
    light: { table: COLOURS.light.table, bed: '#3B4741' },
    dark: { table: COLOURS.dark.table, bed: '#262F2B' },
  },
  { name: 'Slate', light: { table: '#445063', bed: '#394455' }, dark: { table: '#2B3442', bed: '#232B37' } },
  { name: 'Walnut', light: { table: '#614A39', bed: '#533E2F' }, dark: { table: '#3F3026', bed: '#34271F' } },
  { name: 'Claret', light: { table: '#693E44', bed: '#5A3439' }, dark: { table: '#43292D', bed: '#372125' } },
  { name: 'Charcoal', light: { table: '#2E2E30', bed: '#242426' }, dark: { table: '#1B1B1D', bed: '#121214' } },
] as const;

export function useTableColours() {
  const { tableColour } = useSettings();
  const chosen = TABLE_COLOURS.find(({ name }) => name === tableColour) ?? TABLE_COLOURS[0];
  return { name: chosen.name, ...chosen[useScheme()] };
}
