/** The server's rules for typed text. Each validator returns a user-facing message, or undefined for valid input. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export const MAX_NOTE_LENGTH = 140;
export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const SIGN_IN_CODE_LENGTH = 6;

const MAX_NOTE_BYTES = 5000;
const MAX_DISPLAY_NAME_BYTES = 256;

const CONTROL_CHARACTER = /(?![\n\r\t])\p{Cc}/u;
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cf}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/u;
const EMOJI_WITH_PRESENTATION_SELECTOR = /\p{Emoji}\uFE0F/gu;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts grapheme clusters after trimming and NFC. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

function countBytes(text: string): number {
  return new TextEncoder().encode(normalizeText(text)).length;
}

export function validateNote(note: string): string | undefined {
  if (countCharacters(note) > MAX_NOTE_LENGTH) {
    return `Keep the note to ${MAX_NOTE_LENGTH} characters.`;
  }
  if (countBytes(note) > MAX_NOTE_BYTES || CONTROL_CHARACTER.test(note)) {
    return "The note has characters that can't be shown. Try typing it again.";
  }
  return undefined;
}

export function validateDisplayName(input: string): string | undefined {
  if (INVISIBLE_CHARACTER.test(normalizeText(input).replace(EMOJI_WITH_PRESENTATION_SELECTOR, ''))) {
    return "A name can't have hidden characters or combined emoji.";
  }
  const displayName = input.replace(/\s+/g, ' ');
  const length = countCharacters(displayName);
  if (length < MIN_DISPLAY_NAME_LENGTH || length > MAX_DISPLAY_NAME_LENGTH) {
    return `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  return countBytes(displayName) > MAX_DISPLAY_NAME_BYTES ? 'That name has too many accents.' : undefined;
}

export function validateEmail(email: string): string | undefined {
  return emailSchema.safeParse(email.trim()).success ? undefined : 'Enter an e-mail address like you@example.com.';
}

/** Extracts the code from typed or pasted text, such as "123 456". */
export function parseSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Builds Formik's `errors`, in which any key counts as an error, from each field's message. */
export function collectErrors(messages: Record<string, string | undefined>): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message !== undefined));
}
