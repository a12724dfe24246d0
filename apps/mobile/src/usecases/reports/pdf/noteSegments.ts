import { estimateLineCount } from "../../../theme/textMetrics";
import { FONT_SIZE } from "./layout";

/** As much of a note as one table row holds. */
export type NoteSegment = { text: string; lineCount: number };

/** A row of this many lines fits a page together with the table's header. */
const MAX_LINES_PER_ROW = 54;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Halves `paragraph` until each part fits a row. */
function splitParagraph(paragraph: string, lineWidth: number): NoteSegment[] {
  const lineCount = estimateLineCount(paragraph, FONT_SIZE, lineWidth);
  if (lineCount <= MAX_LINES_PER_ROW) return [{ text: paragraph, lineCount }];
  const characters = Array.from(paragraph);
  const middle = Math.ceil(characters.length / 2);
  return [characters.slice(0, middle), characters.slice(middle)].flatMap((half) =>
    splitParagraph(half.join(""), lineWidth),
  );
}

/** One segment, unless `note` is taller than a page; then it is split at its line breaks. */
export function splitNote(note: string, lineWidth: number): NoteSegment[] {
  const segments: NoteSegment[] = [];
  for (const paragraph of note.split(LINE_BREAK)) {
    for (const part of splitParagraph(paragraph, lineWidth)) {
      const segment = segments.at(-1);
      if (segment && segment.lineCount + part.lineCount <= MAX_LINES_PER_ROW) {
        segment.text += `\n${part.text}`;
        segment.lineCount += part.lineCount;
      } else {
        segments.push(part);
      }
    }
  }
  return segments;
}
