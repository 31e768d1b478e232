export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_PAGE_SIZE = 200;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_STORE_COUNT = 1000;
export const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MAX_QUANTITY = 999_999_999;
