import { SIGN_IN_CODE_LENGTH } from './limits';

/** The code point of zero in the scripts whose keypads type their own digits. */
const ZERO_CODE_POINTS = [
  0x0030, // Latin
  0x0660, // Arabic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0xff10, // Full width
];

/** The first digits of typed or pasted text, as ASCII. */
export function extractSignInCode(text: string): string {
  const digits = [...text].flatMap((character) =>
    ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).filter(
      (digit) => digit >= 0 && digit <= 9,
    ),
  );
  return digits.slice(0, SIGN_IN_CODE_LENGTH).join('');
}
