/** The limits of `server/api/openapi.yaml`. Forms enforce them before saving. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_SITE_COUNT = 500;
export const MAX_SCAFFOLD_COUNT = 1000;
export const MAX_DEFECT_PHOTO_COUNT = 6;
export const MIN_DAILY_QUESTION_COUNT = 8;
export const MAX_DAILY_QUESTION_COUNT = 12;
export const MAX_CLOCK_OFFSET_MS = 5 * 60 * 1000;
