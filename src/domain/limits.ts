export const MIN_ESSAY_WORDS = 50;
export const MAX_ESSAY_WORDS = 1500;

/** Lengths are in UTF-16 code units, as `String.length` reports them. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_PROMPT_LENGTH = 3000;
export const MAX_SOURCE_MATERIAL_LENGTH = 12_000;
export const MAX_ANALYSED_BODY_LENGTH = 20_000;
export const MAX_DRAFT_LENGTH = 100_000;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_TUTOR_REPLY_LENGTH = 6000;
export const MAX_REPORTED_TEXT_LENGTH = 40_000;
export const MAX_WORD_LENGTH = 45;

export const MAX_CHAT_HISTORY_MESSAGES = 20;
export const MAX_CORRECTIONS = 100;
export const MAX_SCAN_PAGES = 10;
export const MAX_SYNONYMS = 10;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_SECONDS = 30;
export const DAILY_PROMPT_LIMIT = 10;
