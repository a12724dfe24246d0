import { describe, expect, it } from "vitest";

import { createRecordFormSchema, createTopicFormSchema } from "./forms";

function listErrors(result) {
  return result.error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

describe("the record form", () => {
  const schema = createRecordFormSchema({ value: true, note: true }, "en");

  it("accepts zero as a value", () => {
    expect(schema.parse({ value: "0", note: "a" }).value).toBe(0);
  });

  it("treats a note of white space as empty", () => {
    expect(listErrors(schema.safeParse({ value: "1", note: " \n\t" }))).toEqual(["note: required"]);
  });

  it("requires a value", () => {
    expect(listErrors(schema.safeParse({ value: "", note: "a" }))).toEqual(["value: notANumber"]);
  });

  it("accepts a note of 1,000 emoji", () => {
    expect(listErrors(schema.safeParse({ value: "1", note: "🙂".repeat(1000) }))).toEqual([]);
  });

  it("rejects a note of 1,001 characters", () => {
    expect(listErrors(schema.safeParse({ value: "1", note: "a".repeat(1001) }))).toEqual([
      "note: tooLong",
    ]);
  });

  it("stores empty optional fields as null", () => {
    const optionalSchema = createRecordFormSchema({ value: false, note: false }, "en");

    expect(optionalSchema.parse({ value: "", note: " " })).toEqual({ value: null, note: null });
  });
});

describe("the topic form", () => {
  const schema = createTopicFormSchema("de");
  const validValues = {
    name: "Water",
    icon: "droplet",
    color: "#0369a1",
    unit: "",
    recordType: "number",
    noteOptional: false,
    cumulative: false,
    defaultValue: "",
    categoryId: null,
    reminderEnabled: false,
    reminderMinutes: 60,
    reminderText: "",
  };

  it.each([
    [{ name: "  " }, "name: required"],
    [{ name: "a".repeat(41) }, "name: tooLong"],
    [{ unit: "a".repeat(13) }, "unit: tooLong"],
    [{ defaultValue: "12abc" }, "defaultValue: notANumber"],
    [{ reminderMinutes: 0 }, "reminderMinutes: reminderOutOfRange"],
    [{ reminderMinutes: 43_201 }, "reminderMinutes: reminderOutOfRange"],
    [{ reminderText: "a".repeat(121) }, "reminderText: tooLong"],
  ])("rejects %j", (values, expectedError) => {
    expect(listErrors(schema.safeParse({ ...validValues, ...values }))).toEqual([expectedError]);
  });

  it("counts a name's length in code points", () => {
    expect(listErrors(schema.safeParse({ ...validValues, name: "💧".repeat(40) }))).toEqual([]);
  });

  it("reads the default value in the user's locale", () => {
    expect(schema.parse({ ...validValues, defaultValue: "0,25" }).defaultValue).toBe(0.25);
  });
});
