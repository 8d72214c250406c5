import { createContext, use } from 'react';
import { COLOURS, type Colours, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

/** The system's text size, where 1 is the default. */
export const FontScaleContext = createContext(1);

export const useScheme = (): Scheme => use(SchemeContext);
export const useTheme = (): Colours => COLOURS[useScheme()];
export const useFontScale = (): number => use(FontScaleContext);
