import { fitFontSize } from "../../../theme/textMetrics";

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

/** Makes `text` literal in an element or in a double-quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** An element that contains `text` literally. */
export function renderText(tagName: string, className: string, text: string): string {
  return `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}

/** Like `renderText`, in the greatest font size up to `maxFontSize` that fits one line of `width`. */
export function renderFittedText(
  tagName: string,
  className: string,
  text: string,
  { maxFontSize, width }: { maxFontSize: number; width: number },
): string {
  const style = `font-size:${fitFontSize(text, maxFontSize, width)}px`;
  return `<${tagName} class="${className}" style="${style}">${escapeHtml(text)}</${tagName}>`;
}
