import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useSnapshot';
import { withdrawDeletion } from '@/services/deletionService';
import type { DeletionRequest } from '@/types/records';
import { formatInstantDate } from '@/utils/formatDate';

import { ExplanationItem } from './ExplanationItem';

export function OpenDeletionCard({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { runAction } = useAction();
  const { email_verified: isEmailVerified } = useProfile();
  return (
    <Card>
      <ExplanationItem
        icon="trash-outline"
        tone="red"
        title={t('settings.deletion.open.title', { date: formatInstantDate(request.scheduled_for) })}
        text={t('settings.deletion.open.text', { date: formatInstantDate(request.requested_at) })}
      />
      {!isEmailVerified && <Notice message={t('settings.deletion.open.unverified')} />}
      <Button
        variant="outline"
        icon="arrow-undo-outline"
        label={t('settings.deletion.withdraw')}
        onPress={() =>
          runAction({
            perform: () => withdrawDeletion(account),
            successMessage: t('settings.deletion.withdrawn'),
          })
        }
      />
    </Card>
  );
}
