import type { Category } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/Dialog";
import { IconButton } from "../../components/IconButton";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import { deleteCategory, renameCategory } from "../../usecases/categories";
import { CategoryNameForm } from "./CategoryNameForm";

/** The header buttons that rename and delete `category`, with their sheet and dialog. */
export function CategoryActions({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation(["categories", "common"]);
  const navigation = useNavigation();
  const services = useServices();
  const runWrite = useWriteAction();
  const [action, setAction] = useState<"rename" | "delete" | null>(null);

  async function saveName(name: string): Promise<void> {
    await renameCategory(services, category.id, name);
    setAction(null);
  }

  async function deleteAndGoBack(): Promise<void> {
    setAction(null);
    await deleteCategory(services, category.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Pencil} label={t("rename")} onPress={() => setAction("rename")} />
      <IconButton icon={Trash} label={t("delete")} onPress={() => setAction("delete")} />
      {action === "rename" && (
        <PickerSheet title={t("rename")} onClose={() => setAction(null)}>
          <CategoryNameForm
            focusesOnOpen
            label={t("name")}
            submitLabel={t("common:actions.save")}
            initialName={category.name}
            onSubmit={saveName}
          />
        </PickerSheet>
      )}
      {action === "delete" && (
        <ConfirmDialog
          title={t("deleteTitle", { name: category.name })}
          message={t("deleteMessage")}
          confirmLabel={t("common:actions.delete")}
          isDestructive
          onConfirm={() => runWrite(deleteAndGoBack)}
          onCancel={() => setAction(null)}
        />
      )}
    </>
  );
}
