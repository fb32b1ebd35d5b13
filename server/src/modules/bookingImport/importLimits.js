export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 50;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
/** The header must be within this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A reader stops here, one row past the largest file that is allowed. */
export const MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1;
export const MAX_REPORTED_ROW_ERROR_COUNT = 100;
