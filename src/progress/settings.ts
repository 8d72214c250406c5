import { z } from 'zod';

export const TEXT_SIZES = [16, 18, 21, 24, 28] as const;

export const settingsSchema = z.object({
  textSize: z.literal(TEXT_SIZES).default(18),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  haptics: z.boolean().default(true),
  sound: z.boolean().default(true),
  shareTelemetry: z.boolean().default(false),
  /** The Board names its colours, and takes its first for any name that it does not know. */
  tableColour: z.string().default('default'),
  ghost: z.boolean().default(false),
  seenTips: z.array(z.string()).readonly().default([]),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
