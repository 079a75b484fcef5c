import { z } from 'zod';

export const appearanceSchema = z.enum(['auto', 'light', 'dark']).catch('auto');
export type Appearance = z.infer<typeof appearanceSchema>;

/** The theme choice, which belongs to the phone and not to an account. */
export interface AppearanceStorage {
  readAppearance(): Appearance;
  /** Also applies `appearance` to system controls, such as pickers and the share sheet. */
  writeAppearance(appearance: Appearance): void;
}
