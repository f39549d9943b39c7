import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowSeparator } from '../../components/Card';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import { useSearchClientsInfiniteQuery } from './clientEndpoints';
import { ClientListPlaceholder, ClientListRow } from './ClientListRow';

interface ClientResultsProps {
  query: string;
  onOpenClient(clientId: string): void;
  onClearQuery(): void;
}

export function ClientResults({
  query,
  onOpenClient,
  onClearQuery,
}: ClientResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data, isError, isFetching, refetch, hasNextPage, fetchNextPage } =
    useSearchClientsInfiniteQuery(query);
  const clients = useMemo(() => data?.pages.flat(), [data]);

  if (isError) {
    return <LoadFailure onRetry={() => void refetch()} />;
  }
  // `data` can be the previous query's, whose lack of results says nothing about this one.
  if (!clients || (clients.length === 0 && query === '' && isFetching)) {
    return <ClientListPlaceholder />;
  }
  if (clients.length === 0 && query === '') {
    return (
      <StateMessage
        icon="people-outline"
        title={t('clients.emptyTitle')}
        message={t('clients.emptyMessage')}
      />
    );
  }
  if (clients.length === 0) {
    return (
      <StateMessage
        icon="search-outline"
        title={t('clients.noMatchTitle')}
        message={t('clients.noMatchMessage')}
      >
        <Button label={t('clients.showAll')} variant="tinted" onPress={onClearQuery} />
      </StateMessage>
    );
  }
  return (
    <FlashList
      // A new search starts at the top.
      key={query}
      data={clients}
      keyExtractor={client => client.id}
      renderItem={({ item }) => (
        <>
          <ClientListRow client={item} onPress={() => onOpenClient(item.id)} />
          <RowSeparator />
        </>
      )}
      onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
      onEndReachedThreshold={1}
      // A client who moves to the top must appear there, not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
