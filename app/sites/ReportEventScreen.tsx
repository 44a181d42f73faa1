import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EventFields } from '@/components/events/EventFields';
import { MessageScreen } from '@/components/forms/MessageScreen';
import { FormHeader } from '@/components/navigation/FormHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { type EventFormOutput, eventFormSchema } from '@/domain/eventForm';
import type { SiteOverview } from '@/domain/overview';
import { isStanding, sortScaffolds } from '@/domain/siteSummary';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSite, useToday } from '@/hooks/useSnapshot';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { reportEvent } from '@/services/eventService';
import type { ScreenProps } from '@/types/navigation';

type EventFormProps = { siteOverview: SiteOverview; scaffoldId?: string };

export function ReportEventScreen({ route }: ScreenProps<'ReportEvent'>) {
  const { t } = useTranslation();
  const siteOverview = useSite(route.params.siteId);
  if (!siteOverview) return <UnavailableScreen />;
  if (!siteOverview.scaffolds.some(isStanding)) {
    return (
      <MessageScreen
        screenTitle={t('events.title')}
        title={t('events.empty.title')}
        message={t('events.empty.message')}
      />
    );
  }
  return <EventForm siteOverview={siteOverview} scaffoldId={route.params.scaffoldId} />;
}

function EventForm({ siteOverview: { site, isDownloaded, scaffolds }, scaffoldId }: EventFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const isOffline = useIsOffline();
  const { runAction } = useAction();

  const standing = sortScaffolds(scaffolds.filter(isStanding));
  const preselected = standing.filter(
    ({ scaffold }) => scaffoldId === undefined || scaffold.id === scaffoldId,
  );
  const others = standing.filter(({ scaffold }) => scaffoldId !== undefined && scaffold.id !== scaffoldId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      kind: null,
      note: '',
      occurredOn: today,
      scaffoldIds: preselected.map(({ scaffold }) => scaffold.id),
    },
  });
  const count = useWatch({ control, name: 'scaffoldIds' }).length;
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function blockScaffolds(values: EventFormOutput) {
    const isSaved = await runAction({
      confirmation: {
        title: t('events.confirm.title', { count }),
        message: `${t('events.consequence', { count })} ${t(isOffline ? 'events.confirm.offline' : 'events.confirm.online')}`,
        confirmLabel: t('events.confirm.action'),
        icon: 'hand-left',
        isDestructive: true,
      },
      perform: () => reportEvent(account, { siteId: site.id, ...values }),
      successMessage: t('events.saved', { count }),
      toastKind: 'block',
    });
    if (!isSaved) return;
    allowLeave();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<FormHeader title={t('events.title')} subtitle={site.name} />}
      footer={
        <Footer
          primary={
            <Button
              variant="danger"
              icon="hand-left"
              label={t('events.block', { count })}
              onPress={() => handleSubmit(blockScaffolds)()}
            />
          }
        />
      }
    >
      <Notice message={t('events.introduction')} />
      {!isDownloaded && (
        <Notice tone="yellow" icon="cloud-download-outline" message={t('events.incomplete')} />
      )}
      <EventFields control={control} scaffolds={[...preselected, ...others]} />
    </FormScreen>
  );
}
