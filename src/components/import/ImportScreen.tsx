import type { ProductFields } from "@fournil/domain";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import FileUp from "lucide-react-native/icons/file-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveButton } from "@/components/admin/SaveButton";
import { Button, EmptyState, IconButton, LoadingState, Screen, showToast } from "@/components/ui";
import { createId, useApiMutation } from "@/hooks/api";
import { usePriceListPreview } from "@/hooks/api/usePriceListPreview";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { pickFile } from "@/services/files/pickFile";

import { FileErrorNotice } from "./FileErrorNotice";
import { ImportInstructions } from "./ImportInstructions";
import { ImportPreview } from "./ImportPreview";

export function ImportScreen(): ReactElement {
  const { t } = useTranslation("products");
  const getErrorMessage = useErrorMessage();
  const { request, preview, isPending, error, loadPreview } = usePriceListPreview();
  const importProducts = useApiMutation("importProducts");
  const [createdCount, setCreatedCount] = useState<number | null>(null);
  const newProducts = preview && !error ? preview.products : [];

  function showError(failure: unknown): void {
    showToast(getErrorMessage(failure), "error");
  }

  function selectFile(): void {
    pickFile().then((file) => {
      if (file) loadPreview({ file, options: {} });
    }, showError);
  }

  function saveProducts(products: ProductFields[]): void {
    importProducts.mutate(
      { body: { products: products.map((product) => ({ ...product, id: createId() })) } },
      { onSuccess: (response) => setCreatedCount(response.createdCount), onError: showError },
    );
  }

  if (createdCount !== null) {
    return (
      <Screen
        title={t("import.title")}
        back
        footer={
          <Button
            label={t("import.showProducts")}
            onPress={() => router.dismissTo("/admin/products")}
          />
        }
      >
        <EmptyState
          icon={Check}
          tone="good"
          title={t("import.created", { count: createdCount })}
          description={t("import.createdHint")}
        />
      </Screen>
    );
  }

  const selectFileLabel = t(request ? "import.selectAnotherFile" : "import.selectFile");
  const footer =
    preview && !error ? (
      <SaveButton
        label={
          newProducts.length > 0
            ? t("import.submit", { count: newProducts.length })
            : t("import.shortTitle")
        }
        disabledReason={newProducts.length > 0 ? undefined : t("import.noNewProducts")}
        loading={isPending || importProducts.isPending}
        onPress={() => saveProducts(newProducts)}
      />
    ) : (
      <Button icon={FileUp} label={selectFileLabel} onPress={selectFile} />
    );

  return (
    <Screen
      title={t("import.title")}
      subtitle={request?.file.name}
      back
      right={
        preview &&
        !error && (
          <IconButton
            variant="outline"
            icon={FileUp}
            label={selectFileLabel}
            onPress={selectFile}
          />
        )
      }
      footer={footer}
      scroll={!preview}
    >
      {request && error && <FileErrorNotice error={error} onRetry={() => loadPreview(request)} />}
      {request && preview && (
        <ImportPreview
          preview={preview}
          options={request.options}
          onOptionsChange={(options) => loadPreview({ file: request.file, options })}
        />
      )}
      {!preview && (isPending ? <LoadingState /> : <ImportInstructions />)}
    </Screen>
  );
}
