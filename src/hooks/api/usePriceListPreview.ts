import {
  DomainError,
  PRICE_LIST_CONTENT_TYPES,
  PRICE_LIST_LIMITS,
  type PriceListOptions,
  type PriceListPreview,
} from "@fournil/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { ShopApi } from "@/services/api/shopApi";
import type { PickedFile } from "@/services/files/pickFile";

import { useApi } from "./useServices";

const TEXT_EXTENSION_PATTERN = /\.(csv|tsv|txt)$/i;

interface PreviewRequest {
  file: PickedFile;
  options: PriceListOptions;
}

interface PriceListPreviewState {
  request: PreviewRequest | undefined;
  /** The file's latest preview. It predates `request` while `isPending` or after an `error`. */
  preview: PriceListPreview | null;
  isPending: boolean;
  error: Error | null;
  loadPreview: (request: PreviewRequest) => void;
}

async function uploadPriceList(
  api: ShopApi,
  { file, options }: PreviewRequest,
): Promise<PriceListPreview> {
  const { fileBytes } = PRICE_LIST_LIMITS;
  if (file.size > fileBytes) throw new DomainError("too_large", `file exceeds ${fileBytes} bytes`);
  // The reported MIME type is unreliable: Windows gives a CSV file Excel's type.
  const format = TEXT_EXTENSION_PATTERN.test(file.name) ? "csv" : "xlsx";
  const content = { bytes: await file.readBytes(), contentType: PRICE_LIST_CONTENT_TYPES[format] };
  return api.uploadFile("previewProductImport", { query: options }, content);
}

/** A mutation and not a query, so that live changes do not upload the file again. */
export function usePriceListPreview(): PriceListPreviewState {
  const api = useApi();
  const [preview, setPreview] = useState<PriceListPreview | null>(null);
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (request: PreviewRequest) => uploadPriceList(api, request),
  });

  function loadPreview(request: PreviewRequest): void {
    if (request.file !== variables?.file) setPreview(null);
    mutate(request, { onSuccess: (response) => setPreview(response) });
  }

  return { request: variables, preview, isPending, error, loadPreview };
}
