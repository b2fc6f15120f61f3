import {
  CORRECTED_FIELDS,
  isSessionWritable,
  type Correction,
  type SessionDetail,
  type SessionLine,
} from "@fournil/domain";
import { noteSchema, quantitySchema, unitPriceSchema } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useProductLabels } from "@/components/movements/useProductLabels";
import {
  CheckboxRow,
  FormNumberField,
  FormTextField,
  SegmentedControl,
  SelectField,
} from "@/components/ui";
import { createId, useApiMutation, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { listLinePrices } from "./listLinePrices";

const countFormSchema = z.object({ value: quantitySchema, note: noteSchema });
const priceFormSchema = z.object({ value: unitPriceSchema, note: noteSchema });

interface LineCorrectionDialogProps {
  session: SessionDetail;
  line: SessionLine;
  onClose: () => void;
}

/** Corrects the incoming count, the outgoing count or a price of one line, with a note. */
export function LineCorrectionDialog({
  session,
  line,
  onClose,
}: LineCorrectionDialogProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const { getStaffName } = useShop();
  const { formatMoney, formatQuantity, currencyDecimals, currencyLabel } = useFormat();
  const { getProductName } = useProductLabels();
  const countMutation = useApiMutation("correctCount");
  const priceMutation = useApiMutation("correctPrice");
  const isCounted = session.cutOffAt !== null;
  const [id] = useState(createId);
  const [field, setField] = useState<Correction["field"]>(isCounted ? "outgoing" : "incoming");
  const [previousPrice, setPreviousPrice] = useState(line.unitPrice);
  const [isNeighbourChecked, setIsNeighbourChecked] = useState(true);
  const isPrice = field === "price";
  const { control, handleSubmit, resetField, formState } = useZodForm(
    isPrice ? priceFormSchema : countFormSchema,
    {
      defaultValues: { value: undefined, note: "" },
    },
  );

  const prices = listLinePrices(line);
  const fields = CORRECTED_FIELDS.filter((value) => value !== "outgoing" || isCounted);
  const neighbour = field === "incoming" ? session.previousSession : session.nextSession;
  const isNeighbourWritable = neighbour !== null && isSessionWritable(neighbour.state);
  const includeNeighbour = isNeighbourWritable && isNeighbourChecked;
  const currentValues = {
    incoming: formatQuantity(line.incoming),
    outgoing: formatQuantity(line.stock),
    price: formatMoney(previousPrice),
  };

  function selectField(value: Correction["field"]): void {
    setField(value);
    resetField("value");
  }

  const submitCorrection = handleSubmit(({ value, note }) => {
    const params = { id: session.id };
    const content = { id, productId: line.productId, note };
    const callbacks = createSuccessHandler(t("correction.success"), onClose);
    if (isPrice) {
      priceMutation.mutate(
        { params, body: { ...content, previousPrice, unitPrice: value } },
        callbacks,
      );
    } else {
      countMutation.mutate(
        { params, body: { ...content, kind: field, qty: value, includeNeighbour } },
        callbacks,
      );
    }
  });

  return (
    <MutationDialog
      title={`${getProductName(line.productId)} · ${formatMoney(line.unitPrice)}`}
      description={t("correction.description")}
      confirmLabel={t("correction.confirm")}
      dirty={formState.isDirty}
      mutation={isPrice ? priceMutation : countMutation}
      onConfirm={submitCorrection}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("correction.field")}
        options={fields.map((value) => ({ value, label: t(`correction.${value}.option`) }))}
        value={field}
        onChange={selectField}
      />
      {isPrice && prices.length > 1 && (
        <SelectField
          label={t("correction.wrongPrice")}
          options={prices.map((price) => ({ value: String(price), label: formatMoney(price) }))}
          value={String(previousPrice)}
          onChange={(price) => setPreviousPrice(Number(price))}
        />
      )}
      <FormNumberField
        key={field}
        control={control}
        name="value"
        label={t(`correction.${field}.label`)}
        hint={t(isPrice ? "correction.currentPrice" : "correction.currentCount", {
          value: currentValues[field],
        })}
        decimals={isPrice ? currencyDecimals : 0}
        suffix={isPrice ? currencyLabel : undefined}
      />
      {!isPrice && neighbour && (
        <CheckboxRow
          label={t("correction.neighbour", { name: getStaffName(neighbour.sellerId) })}
          description={t(
            isNeighbourWritable ? "correction.neighbourHint" : "correction.neighbourReadOnly",
          )}
          value={includeNeighbour}
          onChange={setIsNeighbourChecked}
          disabled={!isNeighbourWritable}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t("clerk:note")}
        hint={t("clerk:noteHint")}
      />
    </MutationDialog>
  );
}
