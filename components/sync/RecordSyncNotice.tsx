import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { UNSENT_APPEARANCE } from '@/constants/statusAppearance';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatErrorCode } from '@/utils/formatText';

/** Says that an inspection, a defect or its closing is unsent or was refused. Photos show their own state. */
export function RecordSyncNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useSnapshot((snapshot) => snapshot.outbox).filter(
    ({ mutation }) => mutation.recordId === recordId && mutation.kind !== 'upload_photo',
  );
  const failedEntry = entries.find((entry) => entry.state === 'failed');

  if (failedEntry) {
    return (
      <Notice
        tone="red"
        title={t(
          failedEntry.mutation.kind === 'close_defect' ? 'defects.closingFailed' : 'terms.syncState.failed',
        )}
        message={formatErrorCode(t, failedEntry.errorCode ?? 'unknown')}
        action={{ label: t('inspections.openOutbox'), onPress: () => navigation.navigate('Outbox') }}
      />
    );
  }
  if (entries.length === 0) return null;
  return <Notice icon={UNSENT_APPEARANCE.pending.icon} message={t('inspections.unsent')} />;
}
