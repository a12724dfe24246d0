import { createTextSchema } from "./text";

export const MAX_CATEGORY_NAME_LENGTH = 30;

export type Category = { id: string; name: string; sortOrder: number };

export const categoryNameSchema = createTextSchema(MAX_CATEGORY_NAME_LENGTH).min(1, "required");
