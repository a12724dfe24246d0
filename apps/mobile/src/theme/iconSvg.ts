import type { LucideIconData } from "@lucide/icons";
import { buildLucideSvg } from "@lucide/icons/build";

/** SVG markup, which screens, widgets and the PDF can all draw. */
export function createIconSvg(icon: LucideIconData, color: string, size: number): string {
  // SvgXml would pass `key` and `class` on as React props, which React rejects.
  return buildLucideSvg(icon, { color, size }).replace(/ (key|class)="[^"]*"/g, "");
}
