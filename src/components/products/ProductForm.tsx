import { DomainError, type Product, type Section } from "@fournil/domain";
import { productFieldsSchema } from "@fournil/domain/schemas";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { pickDirtyValues, type EditorProps } from "@/components/admin/editor";
import { SaveButton } from "@/components/admin/SaveButton";
import { useSectionOptions } from "@/components/admin/useSectionOptions";
import {
  Button,
  FormNumberField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  Notice,
  Screen,
  showToast,
} from "@/components/ui";
import { createId, useApiMutation, useIsOnline } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

import { PriceHistory } from "./PriceHistory";

const productFormSchema = productFieldsSchema.extend({ active: z.boolean() });

type ProductFormValues = z.infer<typeof productFormSchema>;

interface ProductFormProps extends Omit<EditorProps, "id"> {
  /** Undefined for a new product. */
  product: Product | undefined;
  defaultSection: Section | undefined;
  onAddAnother: (savedProduct: Product) => void;
}

function getDefaultValues(product: Partial<Product>): Partial<ProductFormValues> {
  const { name = "", section, unitPrice, active = true } = product;
  return { name, section, unitPrice, active };
}

function isNameConflict(error: Error): boolean {
  return error instanceof DomainError && error.details.field === "name";
}

export function ProductForm({
  product,
  defaultSection,
  onAddAnother,
  onDirtyChange,
  onSaved,
  onBack,
}: ProductFormProps): ReactElement {
  const { t } = useTranslation(["products", "common", "settings"]);
  const { currencyDecimals, currencyLabel } = useFormat();
  const getErrorMessage = useErrorMessage();
  const sectionOptions = useSectionOptions();
  const isOnline = useIsOnline();
  const createProduct = useApiMutation("createProduct");
  const updateProduct = useApiMutation("updateProduct");
  const { error, isPending } = product ? updateProduct : createProduct;
  const [newProductId] = useState(createId);
  const { control, handleSubmit, setError, formState } = useZodForm(productFormSchema, {
    defaultValues: getDefaultValues(product ?? { section: defaultSection }),
  });
  const { isDirty, dirtyFields } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function saveProduct(values: ProductFormValues, onComplete: (saved: Product) => void): void {
    const callbacks = {
      onSuccess: (savedProduct: Product): void => {
        showToast(t("saved", { name: savedProduct.name }));
        onComplete(savedProduct);
      },
      onError: (failure: Error): void => {
        if (!isNameConflict(failure)) return;
        setError("name", { message: t("duplicate") }, { shouldFocus: true });
      },
    };
    if (product) {
      const body = pickDirtyValues(values, dirtyFields);
      updateProduct.mutate({ params: { id: product.id }, body }, callbacks);
    } else {
      createProduct.mutate({ body: { ...values, id: newProductId } }, callbacks);
    }
  }

  const footer = (
    <>
      {error && !isNameConflict(error) && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <SaveButton
        loading={isPending}
        disabledReason={product && !isDirty ? t("settings:unchanged") : undefined}
        onPress={handleSubmit((values) => saveProduct(values, ({ id }) => onSaved(id)))}
      />
      {!product && (
        <Button
          variant="ghost"
          size="sm"
          label={t("saveAndAddAnother")}
          disabled={isPending || !isOnline}
          onPress={handleSubmit((values) => saveProduct(values, onAddAnother))}
        />
      )}
    </>
  );

  return (
    <Screen title={product?.name ?? t("newProduct")} onBack={onBack} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t("name")}
        autoComplete="off"
        autoFocus={!product}
      />
      <FormNumberField
        control={control}
        name="unitPrice"
        label={t("unitPrice")}
        decimals={currencyDecimals}
        suffix={currencyLabel}
      />
      {product && dirtyFields.unitPrice && <Notice>{t("priceChangeNotice")}</Notice>}
      <FormSelectField
        control={control}
        name="section"
        label={t("common:section")}
        options={sectionOptions}
      />
      <FormSwitchRow
        control={control}
        name="active"
        label={t("active")}
        description={t("activeHint")}
      />
      {product && <PriceHistory productId={product.id} />}
    </Screen>
  );
}
