export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_SHADE_LENGTH = 40;
export const MAX_MATERIAL_DETAIL_LENGTH = 500;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MIN_REASON_LENGTH = 3;
export const MAX_REASON_LENGTH = 300;
export const MAX_SHIPPING_NOTE_LENGTH = 300;
export const MIN_PASSWORD_LENGTH = 8;

export const MAX_LINE_COUNT = 32;
export const MAX_QUANTITY = 99;
export const MAX_UNIT_PRICE = 9999999999;
export const MAX_TURNAROUND_DAYS = 120;
export const MIN_BIRTH_YEAR = 1900;

export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const CHAT_OPEN_DAYS_AFTER_CLOSE = 30;
export const INVITE_CODE_VALID_DAYS = 7;
export const MAX_FAILED_CODE_ATTEMPTS = 10;
export const CODE_ATTEMPT_WINDOW_MINUTES = 15;
