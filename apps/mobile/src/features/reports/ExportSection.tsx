import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import Sheet from "lucide-react-native/icons/sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { useServices } from "../../state/servicesContext";
import { useFileExport } from "../../state/useFileExport";
import { createSpreadsheet } from "../../usecases/reports/spreadsheet/createSpreadsheet";
import { showExportError } from "./showExportError";

export function ExportSection(): ReactElement {
  const { t } = useTranslation("reports");
  const navigation = useNavigation();
  const services = useServices();
  const { progress, exportFile } = useFileExport(showExportError);
  return (
    <>
      <SectionHeader title={t("export.title")} />
      <RowGroup>
        <LinkRow
          icon={Sheet}
          label={t("export.spreadsheet")}
          hint={t(progress === null ? "export.spreadsheetHint" : "export.preparing")}
          progress={progress}
          onPress={() => exportFile((onProgress) => createSpreadsheet(services, onProgress))}
        />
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
