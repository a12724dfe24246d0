/** Receives the completed fraction (0–1) of a long operation. */
export type ProgressListener = (fraction: number) => void;
