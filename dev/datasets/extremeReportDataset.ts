import { HOUR_MS, MAX_NOTE_LENGTH } from "@meantime/domain";

import { buildRecord, buildTopic, type Dataset } from "../builders";

/** Text whose width or line count is hard to estimate. */
const TEXT_PATTERNS = [
  "The headache came back after lunch, and eased an hour after the tablet. ",
  "W",
  "wwwwwwwwwwwwwwwwww ",
  "OOOO DDDD QQQQ ",
  "a\n",
  "line\r\n\r\n",
  "頭痛が昼食後に再発しました。",
  "두통이 점심 후에 다시 생겼습니다 ",
  "ปวดหัวหลังอาหารกลางวัน",
  "عاد الصداع بعد الغداء ",
  "दोपहर के भोजन के बाद सिरदर्द ",
  "Широкие ЖЖЖ шшш щётки ",
  "😀",
  "﷽",
  "<b>&amp;</b> ",
];

function repeatToLength(pattern: string, length: number): string {
  return Array.from(pattern.repeat(length)).slice(0, length).join("").trim();
}

/** The longest names, units, values and notes that the app accepts, in many scripts, up to `now`. */
export function createExtremeReportDataset(now: number): Dataset {
  const topics = TEXT_PATTERNS.filter((pattern) => !/[\n﷽]/.test(pattern)).map((pattern, index) =>
    buildTopic({
      id: `topic-${index}`,
      name: repeatToLength(pattern, 40),
      unit: repeatToLength(pattern, 12),
      recordType: "numberNote",
      cumulative: index % 2 === 1,
      sortOrder: index,
    }),
  );
  const notes = TEXT_PATTERNS.flatMap((pattern) =>
    [MAX_NOTE_LENGTH, 130, 45].map((length) => repeatToLength(pattern, length)),
  );
  const values = [-123_456_789.123456, 999_999_999_999_999];
  const noteRecords = notes.map((note, index) =>
    buildRecord(now - (index - 1) * 5 * HOUR_MS, { topicId: "topic-0", note, value: index }),
  );
  const valueRecords = topics
    .slice(1)
    .flatMap(({ id }) =>
      values.map((value, index) =>
        buildRecord(now - index * 100 * HOUR_MS, { topicId: id, value, note: notes[0] }),
      ),
    );
  return { topics, records: [...noteRecords, ...valueRecords] };
}
