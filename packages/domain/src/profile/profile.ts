import { z } from 'zod';

import { createTextSchema, DISTANCE_UNITS, idSchema, instantSchema } from '../primitives/index.ts';
import { LEVELS, MAX_PRACTICE_MINUTES, MIN_PRACTICE_MINUTES, PRACTICE_LOCATIONS } from '../skills/index.ts';
import { defineMutation, requireDocument, type DocumentType } from '../sync/index.ts';

export const COACH_STYLES = ['loose', 'analytical', 'edgy', 'encouraging'] as const;
export type CoachStyle = (typeof COACH_STYLES)[number];

export const COACH_STYLE_LABELS: Record<CoachStyle, string> = {
  loose: 'Loose',
  analytical: 'Analytical',
  edgy: 'Edgy',
  encouraging: 'Encouraging',
};

export const HANDEDNESS_VALUES = ['right', 'left'] as const;
export type Handedness = (typeof HANDEDNESS_VALUES)[number];

export const displayNameSchema = createTextSchema(40).min(1, 'Enter a name.');

/** A plus handicap is negative. */
export const handicapIndexSchema = z
  .number()
  .min(-10, 'A handicap runs from +10 to 54.')
  .max(54, 'A handicap runs from +10 to 54.')
  .multipleOf(0.1, 'Use one decimal, like 14.2.');

export const profileSettingsSchema = z.object({
  displayName: displayNameSchema,
  level: z.enum(LEVELS),
  handedness: z.enum(HANDEDNESS_VALUES),
  coachStyle: z.enum(COACH_STYLES),
  /** Temperatures follow it: Fahrenheit with yards, Celsius with meters. */
  distanceUnit: z.enum(DISTANCE_UNITS),
  practiceMinutes: z.int().min(MIN_PRACTICE_MINUTES).max(MAX_PRACTICE_MINUTES),
  practiceLocation: z.enum(PRACTICE_LOCATIONS),
  /** Typed by the golfer, and used until the estimate exists. */
  declaredHandicapIndex: handicapIndexSchema.nullable(),
  /** Consent to send personal data to an outside AI provider; null until the golfer is asked. */
  hasAiConsent: z.boolean().nullable(),
});
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;

/** `id` is the account's userId. */
const profileSchema = profileSettingsSchema.extend({ id: idSchema, createdAt: instantSchema });
export type Profile = z.infer<typeof profileSchema>;

export const profileType: DocumentType<Profile> = {
  name: 'profile',
  label: 'Profile',
  schema: profileSchema,
};

export const createProfile = defineMutation({
  name: 'createProfile',
  documentType: profileType,
  argsSchema: profileSettingsSchema,
  requiresMembership: false,
  getDocumentId: (_settings, userId) => userId,
  applyChange: (profile, settings, { userId, occurredAt }) => ({
    ...settings,
    id: userId,
    createdAt: profile?.createdAt ?? occurredAt,
  }),
});

export const updateProfile = defineMutation({
  name: 'updateProfile',
  documentType: profileType,
  argsSchema: profileSettingsSchema.partial(),
  requiresMembership: false,
  getDocumentId: (_settings, userId) => userId,
  applyChange: (profile, settings) => ({ ...requireDocument(profile), ...settings }),
});
