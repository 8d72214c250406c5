import type { Light } from '../medium/colour';

export const MORNING: Light = { colour: '#fff0c0', shade: '#34407c', ink: '#161a32', from: -2.4 };
