import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MessageScreen, type MessageScreenProps } from '@/components/forms/MessageScreen';
import { Button } from '@/components/ui/Button';

/** Replaces a form that could not be saved, before anything is typed into it. */
export function RefusalScreen(props: Omit<MessageScreenProps, 'children'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageScreen {...props}>
      <Button variant="outline" label={t('common.ok')} onPress={() => navigation.goBack()} />
    </MessageScreen>
  );
}
