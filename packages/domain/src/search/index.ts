export * from "./matchExcerpt";
export * from "./searchQuery";
