import { z } from 'zod';

import { getImeiError, normalizeImei } from './imei';

export const NICKNAME_MAX_LENGTH = 20;
export const DISPLAY_NAME_MAX_LENGTH = 30;
export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function createNameSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(1, emptyMessage)
    .refine((name) => countCharacters(name) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const nicknameSchema = createNameSchema(NICKNAME_MAX_LENGTH, 'Give your bike a nickname.');
export const displayNameSchema = createNameSchema(DISPLAY_NAME_MAX_LENGTH, 'Enter your name.');

export const imeiSchema = z
  .string()
  .superRefine((text, context) => {
    const message = getImeiError(text);
    if (message !== undefined) context.addIssue(message);
  })
  .overwrite(normalizeImei);

// These check the shape only. The server decides whether an address or a number is valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_NUMBER_PATTERN = /^([^@\p{Nd}]*\p{Nd}){5}[^@]*$/u;

export const emailSchema = z.string().trim().regex(EMAIL_PATTERN, 'Enter a full e-mail address.');

export const identifierSchema = z
  .string()
  .trim()
  .min(1, 'Enter your phone number or e-mail.')
  .refine(
    (text) => EMAIL_PATTERN.test(text) || PHONE_NUMBER_PATTERN.test(text),
    'Enter a full phone number or e-mail address.',
  );

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) >= PASSWORD_MIN_LENGTH,
    `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
  )
  .refine(
    (text) => countCharacters(text) <= PASSWORD_MAX_LENGTH,
    `Use ${PASSWORD_MAX_LENGTH} characters or fewer.`,
  );

export const mailedCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(6, 'Enter the 6-digit code.');
