import { App } from "@meantime/mobile/src/app/App";
import { publishDataChange } from "@meantime/mobile/src/usecases/dataChanges";
import { type ReactElement, useEffect, useState } from "react";

import { type Dataset, seedDatabase } from "../builders";
import { installPhoneStyles } from "./phoneStyles";
import { readPreviewOptions } from "./previewOptions";
import { createPreviewServices, type PreviewServices } from "./previewServices";
import { installTextInputShim } from "./textInputShim";
import { WidgetGallery } from "./WidgetGallery";

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    preview?: { services: PreviewServices; addData(dataset: Dataset): Promise<void> };
  }
}

type Preview = { services: PreviewServices; options: URLSearchParams };

async function startPreview(): Promise<Preview> {
  const options = readPreviewOptions();
  installTextInputShim();
  installPhoneStyles(Number(options.get("fontScale") ?? 1));
  const services = await createPreviewServices(options);
  window.preview = {
    services,
    addData: (dataset) =>
      seedDatabase(services.database, dataset).then(() => publishDataChange(services)),
  };
  return { services, options };
}

export function PreviewRoot(): ReactElement | null {
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => {
    void startPreview().then(setPreview);
  }, []);

  if (!preview) return null;
  return preview.options.has("widgets") ? (
    <WidgetGallery {...preview} />
  ) : (
    <App services={preview.services} />
  );
}
