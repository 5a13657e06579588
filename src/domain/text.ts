export const MAX_TITLE_LENGTH = 60;
export const MAX_REASON_LENGTH = 200;
export const MAX_JOURNAL_LENGTH = 280;

/** Returns the length of the trimmed text in code points, the unit of every text limit. */
export const getTextLength = (text: string): number => Array.from(text.trim()).length;

/** A string has no more code points than UTF-16 units, so short text is not counted. */
export const isWithinLength = (text: string, maxLength: number): boolean =>
  text.length <= maxLength || getTextLength(text) <= maxLength;

/** Orders by UTF-16 unit, which is chronological for dates, times and timestamps. */
export const compareStrings = (left: string, right: string): number => {
  if (left === right) return 0;
  return left < right ? -1 : 1;
};
