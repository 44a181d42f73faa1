import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getErrorCode } from '@/services/errorCode';
import type { PrintDocument } from '@/services/report/printDocument';
import { showAlert } from '@/stores/feedbackStore';
import { logError } from '@/utils/logError';

/** Outlives a screen, as printing does. Two web views with large documents can exhaust the memory. */
const usePrintStore = create(() => ({ isPrinting: false }));

/** `shareDocument` turns a document into a PDF and opens the share sheet. It reports a failure in a dialog. */
export function useShareDocument(): {
  isPrinting: boolean;
  shareDocument(document: PrintDocument): Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer, shareSheet } = useServices();
  const isPrinting = usePrintStore((state) => state.isPrinting);

  function showFailure(error: unknown, step: 'printFailed' | 'shareFailed'): void {
    logError(error);
    const cause = getErrorCode(error) === 'storage_full' ? 'storageFull' : step;
    void showAlert({
      title: t('report.export.failed'),
      message: t(`report.export.${cause}`),
      icon: 'alert',
      tone: 'red',
    });
  }

  async function printDocument({ html, fileName }: PrintDocument): Promise<string | null> {
    usePrintStore.setState({ isPrinting: true });
    try {
      return await printer.printToPdf(html, fileName);
    } catch (error) {
      showFailure(error, 'printFailed');
      return null;
    } finally {
      usePrintStore.setState({ isPrinting: false });
    }
  }

  async function shareDocument(document: PrintDocument): Promise<void> {
    const uri = await printDocument(document);
    if (uri === null || !navigation.isFocused()) return;
    await shareSheet
      .shareFile(uri, 'application/pdf')
      .catch((error: unknown) => showFailure(error, 'shareFailed'));
  }

  return { isPrinting, shareDocument };
}
