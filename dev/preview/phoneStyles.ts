import { TEXT_VARIANTS } from "@meantime/mobile/src/theme/typography";
import { Dimensions } from "react-native";

/** Makes the browser do what React Native does on a phone. `fontScale` is the system text size. */
export function installPhoneStyles(fontScale: number): void {
  const textSizeRules = Object.entries(TEXT_VARIANTS).map(
    ([variant, { fontSize, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return `body .text-${variant} { font-size: ${fontSize * scale}px }
      body .leading-${variant} { line-height: ${lineHeight * scale}px }`;
    },
  );
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  const style = document.createElement("style");
  style.textContent = `
    ${textSizeRules.join("\n")}
    [dir="rtl"] .text-left { text-align: right }
    * { scrollbar-width: none }
    input:focus, textarea:focus, [tabindex="-1"]:focus { outline: none }
    body textarea { field-sizing: content }
  `;
  document.head.append(style);
  document.addEventListener("scroll", resetClippedScroll, true);
}

/** A browser scrolls an `overflow: hidden` box to reveal the focused element; a phone never does. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
    target.scrollTop = 0;
  }
}
