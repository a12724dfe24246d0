import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import Sheet from "lucide-react-native/icons/sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../components/ProgressBar";
import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { useServices } from "../../state/servicesContext";
import { createSpreadsheet } from "../../usecases/reports/spreadsheet/createSpreadsheet";
import { useFileExport } from "./useFileExport";

function SpreadsheetRow(): ReactElement {
  const { t } = useTranslation("reports");
  const services = useServices();
  const { progress, exportFile } = useFileExport();
  return (
    <>
      <LinkRow
        icon={Sheet}
        label={t("export.spreadsheet")}
        hint={t(progress === null ? "export.spreadsheetHint" : "export.preparing")}
        isBusy={progress !== null}
        onPress={() => exportFile((onProgress) => createSpreadsheet(services, onProgress))}
      />
      {progress !== null && (
        <View className="pb-3">
          <ProgressBar label={t("export.preparing")} fraction={progress} />
        </View>
      )}
    </>
  );
}

export function ExportSection(): ReactElement {
  const { t } = useTranslation("reports");
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t("export.title")} />
      <RowGroup>
        <SpreadsheetRow />
        <LinkRow
          icon={FileText}
          label={t("export.report")}
          hint={t("export.reportHint")}
          onPress={() => navigation.navigate("Report")}
        />
      </RowGroup>
    </>
  );
}
