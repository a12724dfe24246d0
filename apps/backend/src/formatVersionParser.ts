import { getManyValues, none } from "stream-chain/defs.js";
import { jsonParser, type Token } from "stream-json/core/parser.js";

/** Bounds the parser's stack, its only state that grows with the input. */
export const MAX_NESTING_DEPTH = 10_000;

/** A longer top-level key or number is not buffered in full, and is never a format version. */
const MAX_LITERAL_LENGTH = 100;

/**
 * Both methods throw if the input is not UTF-8 JSON, with a `RangeError` if it is nested deeper
 * than `MAX_NESTING_DEPTH`.
 */
type FormatVersionParser = {
  write(bytes: Uint8Array): void;
  /** Returns the last top-level `formatVersion`, as `JSON.parse` would, if it is a number. */
  end(): number | undefined;
};

/** Checks the syntax of a JSON document incrementally, without building its values. */
export function createFormatVersionParser(): FormatVersionParser {
  // `ignoreBOM` passes a byte order mark on to the tokenizer, which rejects it.
  const decoder = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true });
  const tokenizeText = jsonParser({ packValues: false, maxDepth: MAX_NESTING_DEPTH });
  let depth = 0;
  let literal = "";
  let isFormatVersionMember = false;
  let formatVersion: number | undefined;

  function parseText(text: string | typeof none): void {
    // stream-chain's `Flushable` type omits `none`, the documented end-of-input argument.
    const tokens = tokenizeText(text as string);
    if (tokens === none) return;
    for (const token of getManyValues(tokens)) {
      const { name } = token;
      if (name === "startObject" || name === "startArray") depth += 1;
      else if (name === "endObject" || name === "endArray") depth -= 1;
      else if (depth === 1) handleTopLevelToken(token);
    }
  }

  function handleTopLevelToken(token: Token): void {
    switch (token.name) {
      case "startKey":
      case "startNumber":
        literal = "";
        break;
      case "stringChunk":
      case "numberChunk":
        if (literal.length <= MAX_LITERAL_LENGTH) literal += token.value;
        break;
      case "endKey":
        isFormatVersionMember = literal === "formatVersion";
        if (isFormatVersionMember) formatVersion = undefined;
        break;
      case "endNumber":
        if (isFormatVersionMember && literal.length <= MAX_LITERAL_LENGTH) {
          formatVersion = Number(literal);
        }
        break;
    }
  }

  return {
    write: (bytes) => parseText(decoder.decode(bytes, { stream: true })),
    end() {
      parseText(decoder.decode());
      parseText(none);
      return formatVersion;
    },
  };
}
