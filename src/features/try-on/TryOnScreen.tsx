import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure } from '../../components/StateMessage';
import type { FrameSelection, RouteProps } from '../../navigation/routes';
import { useAccountSelector } from '../../store/hooks';
import { useGetFrameQuery } from '../catalog/catalogEndpoints';
import { getVariant } from '../catalog/catalogFrame';
import { FrameUnavailable } from '../catalog/FrameUnavailable';
import { LockButton } from '../client-mode/LockButton';
import { selectActiveClientId } from '../client-mode/modeSlice';
import { useGetClientQuery } from '../clients/clientEndpoints';
import { TryOnPanes } from './components/TryOnPanes';
import { TryOnSkeleton } from './components/TryOnSkeleton';

export function TryOnScreen({ navigation, route: { params } }: RouteProps<'TryOn'>): ReactElement {
  const [frameId, setFrameId] = useState(params.frameId);
  // By frame id, because the previous frame stays on screen in its own colour while the next loads.
  const [variantIds, setVariantIds] = useState({ [params.frameId]: params.variantId });
  const [attemptCount, setAttemptCount] = useState(0);
  const clientId = useAccountSelector(selectActiveClientId);
  const clientQuery = useGetClientQuery(clientId ?? skipToken);
  const frameQuery = useGetFrameQuery(frameId);
  const { data: client } = clientQuery;
  const { data: frame } = frameQuery;
  const failedQuery = [clientQuery, frameQuery].find(query => query.isError);
  const close = (): void => navigation.goBack();

  function selectFrame(selection: FrameSelection): void {
    setFrameId(selection.frameId);
    setVariantIds(previous => ({ ...previous, [selection.frameId]: selection.variantId }));
  }

  if (failedQuery || frame === null) {
    return (
      <Screen background="screen">
        <ScreenHeader onBack={close}>
          <LockButton />
        </ScreenHeader>
        {failedQuery ? (
          <LoadFailure onRetry={() => void failedQuery.refetch()} />
        ) : (
          <FrameUnavailable onBack={close} />
        )}
      </Screen>
    );
  }
  return (
    <Screen background="screen">
      {client && frame ? (
        <TryOnPanes
          key={attemptCount}
          client={client}
          frame={frame}
          variant={getVariant(frame, variantIds[frame.id])}
          openedFrameId={params.frameId}
          onSelect={selectFrame}
          onClose={close}
          onRetry={() => setAttemptCount(count => count + 1)}
        />
      ) : (
        <TryOnSkeleton />
      )}
    </Screen>
  );
}
