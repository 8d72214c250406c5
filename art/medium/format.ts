/** The sheet that scenes draw on, in sheet units. */
export const WIDTH = 768;
export const HEIGHT = 960;

/** Printed pixels to a sheet unit. */
export const PRINT_SCALE = 2;
export const PRINT_WIDTH = WIDTH * PRINT_SCALE;
export const PRINT_HEIGHT = HEIGHT * PRINT_SCALE;
