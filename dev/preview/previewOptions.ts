const STORAGE_KEY = "previewOptions";

/**
 * The query parameters that the preview was opened with (docs/development.md). Navigation rewrites
 * the address, so they are remembered for a reload on any screen other than Home.
 */
export function readPreviewOptions(): URLSearchParams {
  const rememberedQuery = location.pathname === "/" ? null : sessionStorage.getItem(STORAGE_KEY);
  const options = new URLSearchParams(rememberedQuery ?? "");
  for (const [name, value] of new URLSearchParams(location.search)) options.set(name, value);
  sessionStorage.setItem(STORAGE_KEY, options.toString());
  return options;
}
