import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type MessageScreenProps = { screenTitle: string; title: string; message: string };

/** Says why a screen has nothing to show or to edit. */
export function MessageScreen({ screenTitle, title, message }: MessageScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader title={screenTitle} />}>
      <EmptyState illustration="error" title={title} message={message}>
        <Button variant="outline" label={t('common.ok')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
