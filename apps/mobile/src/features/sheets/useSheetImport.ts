import { Refusal, type DecimalMark } from '@seller-console/domain';
import { SHEET_LIMITS, SHEET_PROGRESS, sheetApi, sheetLayoutSchema } from '@seller-console/domain/sheets';
import type { ColumnChoices, ImportReport, SheetLayout, SheetProgress } from '@seller-console/domain/sheets';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { socket } from '@/services/socket';
import { toast } from '@/services/toast';

export const MEGABYTES = SHEET_LIMITS.bytes / 2 ** 20;

/** The seller's answers to what the sheet leaves open. */
export interface SheetChoices {
  columns?: ColumnChoices;
  decimalMark?: DecimalMark;
  recount?: boolean;
}

export type ImportProgress = { uploaded: number } | Pick<SheetProgress, 'done' | 'total'>;

export interface SheetImport {
  fileName?: string;
  choices: SheetChoices;
  /** The preview or, once `stored`, what was done. */
  report?: ImportReport;
  stored: boolean;
  layout?: SheetLayout;
  error: Error | null;
  needsColumns: boolean;
  /** Absent while nothing is being sent. */
  progress?: ImportProgress;
  pickFile(): Promise<void>;
  preview(choices?: SheetChoices): void;
  apply(): void;
}

function formOf(
  file: DocumentPickerAsset,
  { columns, ...choices }: SheetChoices,
  importId: string,
): FormData {
  const form = new FormData();
  const fields = { ...choices, columns: columns && JSON.stringify(columns), importId };
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  // A browser gives a File; React Native reads the file itself from its address.
  const onDevice = { uri: file.uri, name: 'sheet', type: 'application/octet-stream' };
  form.append('file', file.file ?? (onDevice as unknown as Blob));
  return form;
}

export function useSheetImport(): SheetImport {
  const { t } = useTranslation();
  const [importId] = useState(randomUUID);
  const [file, setFile] = useState<DocumentPickerAsset>();
  const [choices, setChoices] = useState<SheetChoices>({});
  const [progress, setProgress] = useState<ImportProgress>({ uploaded: 0 });
  // The screen shows a failure in place, where it stays until it is dealt with.
  const request = useAction(sheetApi.import, { onError: () => undefined });

  useEffect(() => {
    const follow = (event: SheetProgress): void => void (event.importId === importId && setProgress(event));
    socket.on(SHEET_PROGRESS, follow);
    return () => void socket.off(SHEET_PROGRESS, follow);
  }, [importId]);

  function send(sheet: DocumentPickerAsset | undefined, chosen: SheetChoices, dryRun: boolean): void {
    if (!sheet) return;
    setFile(sheet);
    setChoices(chosen);
    setProgress({ uploaded: 0 });
    const form = formOf(sheet, chosen, importId);
    request.mutate({ query: { dryRun }, form, onProgress: (uploaded) => setProgress({ uploaded }) });
  }

  async function pickFile(): Promise<void> {
    // Any type: phones and browsers disagree on what a CSV file is, and the server goes by the content.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if ((picked?.size ?? 0) > SHEET_LIMITS.bytes) toast.error(t('sheets.tooLarge', { megabytes: MEGABYTES }));
    else send(picked, {}, true);
  }

  const { data: report, error } = request;
  const unmatched = error instanceof Refusal && error.code === 'columns_needed' ? error.details : undefined;
  return {
    fileName: file?.name,
    choices,
    report,
    stored: request.isSuccess && !request.variables.query?.dryRun,
    layout: report?.layout ?? sheetLayoutSchema.safeParse(unmatched).data,
    error,
    needsColumns: unmatched !== undefined,
    progress: request.isPending ? progress : undefined,
    pickFile: () => pickFile().catch((failure: unknown) => toast.error(failure)),
    preview: (changed) => send(file, { ...choices, ...changed }, true),
    apply: () => send(file, choices, false),
  };
}
