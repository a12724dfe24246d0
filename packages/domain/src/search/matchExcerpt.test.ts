import { expect, it } from "vitest";

import { foldSearchText } from "../text";
import { createMatchExcerpt } from "./matchExcerpt";

it.each([
  ["Slight headache", "HEAD", "Slight ", "head", "ache"],
  ["Große Straße heute", "strasse", "Große ", "Straße", " heute"],
  ["Fußball", "fus", "", "Fuß", "ball"],
  ["Cafe\u0301 au lait", "café", "", "Cafe\u0301", " au lait"],
  ["🙂🙂 голова", "ГОЛОВ", "🙂🙂 ", "голов", "а"],
  ["朝のｶﾞﾑ", "ガム", "朝の", "ｶﾞﾑ", ""],
  ["one\n\ntwo\nthree", "two", "one ", "two", " three"],
  ["With lemon", "250", "", "", "With lemon"],
])("splits %j around %j", (text, query, prefix, match, suffix) => {
  expect(createMatchExcerpt(text, foldSearchText(query))).toEqual({ prefix, match, suffix });
});

it("starts shortly before a match that is far into the text", () => {
  const excerpt = createMatchExcerpt(`${"long walk ".repeat(50)}then a headache`, "HEAD");

  expect(excerpt.prefix).toBe("…walk long walk then a ");
});
