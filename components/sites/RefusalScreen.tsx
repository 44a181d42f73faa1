import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type RefusalScreenProps = { headerTitle: string; title: string; message: string };

/** Takes the place of a form that could not be saved, before anything is typed into it. */
export function RefusalScreen({ headerTitle, title, message }: RefusalScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader title={headerTitle} />}>
      <EmptyState illustration="error" title={title} message={message}>
        <Button variant="outline" label={t('common.ok')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
