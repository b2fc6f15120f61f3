import {
  computeCollectedAfter,
  exceedsSellableValue,
  repeatsReference,
  type TakingsEntry,
  type WriteContent,
} from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import { useNavigation } from "expo-router";
import { useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { navigateBack, showToast } from "@/components/ui";
import { createId } from "@/hooks/api";
import { useReferenceCheck } from "@/hooks/api/useTakings";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

const formSchema = CONTRACTS.recordPayment.body.pick({
  method: true,
  amount: true,
  reference: true,
});

type PaymentBody = WriteContent<"recordPayment">;
type FormValues = Pick<PaymentBody, "method" | "amount" | "reference">;

export interface TakingsFormOptions {
  /** The session's entries so far, with the replaced ones. */
  payments: TakingsEntry[];
  editedPayment?: TakingsEntry;
  /** Takings above this amount need a confirmation. */
  sellableValue?: number;
  /** The form shows the error of a rejected promise, and keeps its values. */
  onSave: (body: PaymentBody) => Promise<void> | void;
}

interface TakingsFormState {
  form: UseFormReturn<FormValues>;
  /** True once the entry has been passed to `onSave`, after which leaving loses nothing. */
  isSaving: boolean;
  /** The session's total with the typed amount. */
  computeTotal: (amount: number) => number;
  /** What the user must confirm before the entry is saved. */
  warnings: string[];
  submitForm: () => Promise<void>;
  confirmWarnings: () => Promise<void>;
  dismissWarnings: () => void;
}

export function useTakingsForm({
  payments,
  editedPayment,
  sellableValue = Infinity,
  onSave,
}: TakingsFormOptions): TakingsFormState {
  const { t } = useTranslation("takings");
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const checkReference = useReferenceCheck();
  const navigation = useNavigation();
  const [id] = useState(createId);
  const [warnings, setWarnings] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const hasStartedSaving = useRef(false);
  const form = useZodForm(formSchema, {
    defaultValues: {
      method: editedPayment?.method ?? "cash",
      amount: editedPayment?.amount,
      reference: editedPayment?.reference ?? "",
    },
  });
  const replaces = editedPayment?.id;
  // `payments` gains this form's own entry as soon as it is queued.
  const earlierPayments = payments.filter((payment) => payment.id !== id);

  function computeTotal(amount: number): number {
    return computeCollectedAfter(earlierPayments, { amount, replaces });
  }

  async function listWarnings(body: PaymentBody): Promise<string[]> {
    const messages: string[] = [];
    if (repeatsReference(earlierPayments, body) || (await checkReference(body))) {
      messages.push(t("warnings.repeatedReference", { reference: body.reference ?? "" }));
    }
    if (exceedsSellableValue(earlierPayments, body, sellableValue)) {
      const total = formatMoney(computeTotal(body.amount));
      messages.push(t("warnings.exceedsSales", { total, limit: formatMoney(sellableValue) }));
    }
    return messages;
  }

  async function saveValues(values: FormValues, areWarningsConfirmed: boolean): Promise<void> {
    const body = { ...values, id, reference: values.reference || null, replaces };
    try {
      const messages = areWarningsConfirmed ? [] : await listWarnings(body);
      // The user may have discarded the form during a slow reference check.
      if (!navigation.isFocused()) return;
      setWarnings(messages);
      if (messages.length > 0 || hasStartedSaving.current) return;
      hasStartedSaving.current = true;
      setIsSaving(true);
      await onSave(body);
      // The user may have left while a slow server was responding.
      if (navigation.isFocused()) navigateBack();
    } catch (error) {
      hasStartedSaving.current = false;
      setIsSaving(false);
      const message = getErrorMessage(error);
      if (navigation.isFocused()) form.setError("root", { message });
      else showToast(t("refused", { amount: formatMoney(body.amount), message }), "error");
    }
  }

  return {
    form,
    isSaving,
    computeTotal,
    warnings,
    submitForm: () => form.handleSubmit((values) => saveValues(values, false))(),
    confirmWarnings: () => form.handleSubmit((values) => saveValues(values, true))(),
    dismissWarnings: () => setWarnings([]),
  };
}
