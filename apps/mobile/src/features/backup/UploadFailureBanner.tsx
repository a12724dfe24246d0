import type { CloudBackupState } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/Banner";
import { useCloudUploadStore } from "../../state/cloudUploadStore";
import { useServices } from "../../state/servicesContext";
import { runCloudBackupIfDue } from "../../usecases/backup/cloudUpload";

type UploadFailureBannerProps = {
  uploadError: CloudBackupState["uploadError"];
  conflictActions: { label: string; onPress(): void }[];
};

export function UploadFailureBanner({
  uploadError,
  conflictActions,
}: UploadFailureBannerProps): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const services = useServices();
  const { isUploading } = useCloudUploadStore();

  if (uploadError === "conflict") {
    return (
      <Banner
        title={t("banner.conflictTitle")}
        message={t("banner.conflictMessage")}
        actions={conflictActions}
      />
    );
  }
  const retryLabel = t(isUploading ? "cloud.status.uploading" : "common:actions.retry");
  return (
    <Banner
      title={t("banner.failedTitle")}
      message={t(uploadError === "tooLarge" ? "errors.tooLarge" : "banner.failedMessage")}
      actions={[{ label: retryLabel, onPress: () => void runCloudBackupIfDue(services) }]}
    />
  );
}
