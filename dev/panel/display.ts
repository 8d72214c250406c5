import { createStore } from 'zustand/vanilla';
import { panelStore } from '../dev-services';
import { storedValue } from '../stand-ins/stored-value';

const saved = storedValue(panelStore, 'display', { notch: false, fontScale: 1, seasons: null as number | null });

/** What a phone has and a browser lacks, and how many repeated seasons replace the bundled ones. */
export const display = createStore(saved.get);
display.subscribe(saved.change);
