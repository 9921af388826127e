import { z } from 'zod/v3';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

/** Phone keyboards add a space after a suggestion and capitalize the first letter. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((email) => email.replace(/\s/g, '').toLowerCase())
    .pipe(z.string().email().max(MAX_EMAIL_LENGTH)),
});

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
