import { useState } from "react";
import { useImportBookingsMutation } from "@api/bookingImport";
import { createMultipartBody } from "@api/multipart";
import { useCurrentHostel } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";

/** Holds one import from the picked file to its result. Every change of file, code page, column or date order runs a dry run. */
export function useBookingImport() {
  const hostel = useCurrentHostel();
  const { filePicker } = useDevice();
  // { pickedFile, codePage, columnMapping, dateOrder }
  const [input, setInput] = useState(null);
  // { data } or { error }. Unlike the mutation's own result, it stays on screen during the next dry run.
  const [preview, setPreview] = useState({});
  const [uploadFraction, setUploadFraction] = useState(0);
  const [requestDryRun, dryRunRequest] = useImportBookingsMutation();
  const [requestImport, importRequest] = useImportBookingsMutation();

  function buildRequest(
    { pickedFile, codePage, columnMapping, dateOrder },
    { dryRun },
  ) {
    return {
      body: createMultipartBody({
        hostelId: hostel.id,
        dryRun: String(dryRun),
        codePage,
        dateOrder,
        columnMapping: JSON.stringify(columnMapping),
        file: pickedFile.file,
      }),
      onUploadProgress: ({ progress = 0 }) => setUploadFraction(progress),
    };
  }

  async function loadPreview(nextInput) {
    setInput(nextInput);
    setUploadFraction(0);
    importRequest.reset();
    setPreview(await requestDryRun(buildRequest(nextInput, { dryRun: true })));
  }

  async function pickFile() {
    const pickedFile = await filePicker.pickSpreadsheet();
    if (pickedFile) {
      setPreview({});
      await loadPreview({ pickedFile, columnMapping: {} });
    }
  }

  function setCodePage(codePage) {
    // Column names can differ between code pages, so the last preview and corrections no longer apply.
    setPreview({});
    return loadPreview({ ...input, codePage, columnMapping: {} });
  }

  function startImport() {
    setUploadFraction(0);
    return requestImport(buildRequest(input, { dryRun: false }));
  }

  const layout = preview.data?.layout ?? preview.error?.details?.layout;

  return {
    fileName: input?.pickedFile.name,
    preview: preview.data,
    previewError: preview.error,
    layout,
    codePage: input?.codePage,
    // The bytes do not determine the code page, so nothing is imported until the manager selects one.
    needsCodePage: layout?.codePageOptions.length > 0 && !input.codePage,
    isPreviewing: dryRunRequest.isLoading,
    isImporting: importRequest.isLoading,
    uploadFraction,
    result: importRequest.data,
    importError: importRequest.error,
    pickFile,
    retryPreview: () => loadPreview(input),
    setCodePage,
    setDateOrder: (dateOrder) => loadPreview({ ...input, dateOrder }),
    setColumn: (field, columnName) =>
      loadPreview({
        ...input,
        columnMapping: { ...input.columnMapping, [field]: columnName },
      }),
    startImport,
  };
}
