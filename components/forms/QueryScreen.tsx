import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Query } from '@/hooks/useLocalQuery';

type QueryScreenProps<Data> = {
  title: string;
  query: Query<Data>;
  children: (data: Data) => ReactNode;
};

/** Shows the loading or error state of `query` as a whole screen, then the screen that `children` returns. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const getErrorMessage = useErrorMessage();
  if (query.phase === 'loaded') return children(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      {query.phase === 'loading' ? (
        <LoadingState />
      ) : (
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.retry} />
      )}
    </Screen>
  );
}
