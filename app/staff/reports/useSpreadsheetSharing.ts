import { useDialogs } from '@/components/Dialogs';
import { type EncodedFile, XLSX_MIME_TYPE } from '@/domain/operations/imports';
import { useDependencies } from '@/lib/dependencies';

/** Opens the system share sheet once the server has made the file, or shows why it could not. */
export function useSpreadsheetSharing(): (filePromise: Promise<EncodedFile>) => void {
  const { documents } = useDependencies();
  const { showError } = useDialogs();
  return (filePromise) => {
    filePromise.then((file) => documents.shareFile(file, XLSX_MIME_TYPE)).catch(showError);
  };
}
