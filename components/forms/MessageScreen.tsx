import { DetailHeader } from '@/components/navigation/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type MessageScreenProps = { screenTitle: string; title: string; message: string };

/** Says why a screen has nothing to show or to edit. */
export function MessageScreen({ screenTitle, title, message }: MessageScreenProps) {
  return (
    <Screen header={<DetailHeader title={screenTitle} />}>
      <EmptyState illustration="error" title={title} message={message} />
    </Screen>
  );
}
