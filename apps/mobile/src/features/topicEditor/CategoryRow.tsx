import type { TopicFormValues } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { LinkRow } from "../../components/rows/LinkRow";
import { OptionRow } from "../../components/rows/OptionRow";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useServices } from "../../state/servicesContext";
import { createCategory } from "../../usecases/categories";
import { CategoryNameForm } from "../categories/CategoryNameForm";
import { useCategories } from "../categories/useCategories";

export function CategoryRow(): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const services = useServices();
  const { field } = useController<TopicFormValues, "categoryId">({ name: "categoryId" });
  const categoriesQuery = useCategories();
  const [isPicking, setIsPicking] = useState(false);
  const uncategorised = { id: null, name: t("common:uncategorised") };
  const selected =
    field.value === null
      ? uncategorised
      : categoriesQuery.data?.find(({ id }) => id === field.value);

  function selectCategory(categoryId: string | null): void {
    field.onChange(categoryId);
    setIsPicking(false);
  }

  async function createAndSelect(name: string): Promise<void> {
    selectCategory((await createCategory(services, name)).id);
  }

  return (
    <>
      <LinkRow
        label={t("editor.category")}
        value={selected?.name}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t("editor.category")}
          onClose={() => setIsPicking(false)}
          footer={
            <CategoryNameForm
              label={t("editor.newCategory")}
              submitLabel={t("editor.addCategory")}
              onSubmit={createAndSelect}
            />
          }
        >
          <QueryView query={categoriesQuery}>
            {(categories) =>
              [uncategorised, ...categories].map(({ id, name }) => (
                <OptionRow
                  key={id ?? ""}
                  label={name}
                  isSelected={id === field.value}
                  onPress={() => selectCategory(id)}
                />
              ))
            }
          </QueryView>
        </PickerSheet>
      )}
    </>
  );
}
