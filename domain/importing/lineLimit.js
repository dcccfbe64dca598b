import { assertEntryCount } from './limits';

const LINE_FEED = 0x0a;
const LINES_PER_BATCH = 10000;

/**
 * Applies the entry limit to the lines of the CSV files in `contents`, headers
 * excluded. Counting lines refuses an oversized file far sooner than parsing it.
 */
export const assertLineCount = async (contents, reportProgress) => {
  let lineCount = 0;
  for (const bytes of contents) {
    let index = bytes.indexOf(LINE_FEED);
    while (index !== -1) {
      lineCount += 1;
      assertEntryCount(lineCount - contents.length);
      if (lineCount % LINES_PER_BATCH === 0) {
        await reportProgress(0);
      }
      index = bytes.indexOf(LINE_FEED, index + 1);
    }
  }
};
