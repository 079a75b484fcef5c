import { emailSchema } from '@golf/domain/api';
import { z } from 'zod';

/** Parses the comma-separated addresses of the Course Card reviewers. */
export const staffEmailsSchema = z
  .string()
  .transform((text) => text.split(',').filter((email) => email.trim() !== ''))
  .pipe(z.array(emailSchema))
  .default([]);
