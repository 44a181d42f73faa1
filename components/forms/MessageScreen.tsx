import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export type MessageScreenProps = {
  screenTitle: string;
  title: string;
  message: string;
  children?: ReactNode;
};

/** Says why a screen has nothing to show or to edit. */
export function MessageScreen({ screenTitle, title, message, children }: MessageScreenProps) {
  return (
    <Screen header={<DetailHeader title={screenTitle} />}>
      <EmptyState illustration="error" title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
