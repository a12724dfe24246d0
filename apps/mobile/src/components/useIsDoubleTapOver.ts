import { useEffect, useState } from "react";

/** A little over the longest gap that the platforms count as a double tap. */
const DOUBLE_TAP_DURATION_MS = 350;

/** False while a touch on newly shown `content` may be the second tap of the press that showed it. */
export function useIsDoubleTapOver(content: unknown): boolean {
  const [settledContent, setSettledContent] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledContent(content), DOUBLE_TAP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return settledContent === content;
}
