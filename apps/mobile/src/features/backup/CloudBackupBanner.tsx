import { hasUploadFailed } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { readCloudState } from "../../repositories/cloudBackupRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { UploadFailureBanner } from "./UploadFailureBanner";

export function CloudBackupBanner(): ReactElement | null {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const { data: state } = useDatabaseQuery(["cloudState"], readCloudState);
  if (!state || !hasUploadFailed(state)) return null;

  const reviewAction = { label: t("banner.review"), onPress: () => navigation.navigate("Backup") };
  // At large text sizes the banner would otherwise fill Home.
  return (
    <ScrollView className="max-h-[45%] grow-0" contentContainerClassName="px-4 py-2">
      <UploadFailureBanner uploadError={state.uploadError} conflictActions={[reviewAction]} />
    </ScrollView>
  );
}
