import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { DateRange } from '@/domain/reportRange';
import { i18n } from '@/locales/i18n';
import { buildReport, type ReportDocument } from '@/services/report/reportService';
import type { Language } from '@/types/records';

export interface PhotoProgress {
  value: number;
  total: number;
}

type ReportState =
  | { phase: 'loading'; progress: PhotoProgress | null }
  | { phase: 'failed'; error: unknown }
  | { phase: 'loaded'; document: ReportDocument };

const INITIAL_STATE: ReportState = { phase: 'loading', progress: null };

/** Builds the report once, so that the shared PDF is the one that was previewed. Unmounting ends the downloads. */
export function useReportDocument(
  siteId: string,
  range: DateRange,
  language: Language,
): ReportState & { retry(): void } {
  const account = useAccount();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (nextState: ReportState) => !signal.aborted && setState(nextState);
    const onProgress = (value: number, total: number) =>
      updateState({ phase: 'loading', progress: { value, total } });

    buildReport(account, { siteId, range, language, t: i18n.getFixedT(language), signal, onProgress }).then(
      (document) => updateState({ phase: 'loaded', document }),
      (error: unknown) => updateState({ phase: 'failed', error }),
    );
    return () => controller.abort();
  }, [account, siteId, range, language, attemptCount]);

  function retry(): void {
    setState(INITIAL_STATE);
    setAttemptCount((count) => count + 1);
  }

  return { ...state, retry };
}
