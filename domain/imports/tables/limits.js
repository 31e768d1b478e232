export const MAX_IMPORT_ROW_COUNT = 20_000;
// How many rows that are not blank, such as titles, can precede the header.
export const MAX_TITLE_ROW_COUNT = 50;
export const MAX_TABLE_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_IMPORT_ROW_COUNT;
export const MAX_EXPANDED_WORKBOOK_BYTES = 50 * 1024 * 1024;
