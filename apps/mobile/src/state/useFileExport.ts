import { useState } from "react";

import type { FileContent } from "../platform/fileService";
import { useServices } from "./servicesContext";
import { useExclusiveTask } from "./useExclusiveTask";

type FileExport = {
  /** 0–1 while the file is being created, otherwise null. */
  progress: number | null;
  /** Creates a file and shares it. Ignored while one is in progress. */
  exportFile(createFile: (onProgress: (fraction: number) => void) => Promise<FileContent>): void;
};

/** Callers show the progress inline: on iOS, closing a dialog would close the share sheet too. */
export function useFileExport(onError: (error: unknown) => void): FileExport {
  const { files } = useServices();
  const { startTask } = useExclusiveTask();
  const [progress, setProgress] = useState<number | null>(null);

  return {
    progress,
    exportFile: (createFile) =>
      startTask(async () => {
        setProgress(0);
        await files.shareFile(await createFile(setProgress).finally(() => setProgress(null)));
      }, onError),
  };
}
