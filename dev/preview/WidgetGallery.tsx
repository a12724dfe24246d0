import type { AppServices } from "@meantime/mobile/src/platform/appServices";

export function WidgetGallery(_props: { services: AppServices; options: URLSearchParams }): null {
  return null;
}
