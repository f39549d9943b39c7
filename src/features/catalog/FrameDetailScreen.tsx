import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadFailure } from '../../components/StateMessage';
import type { RouteProps } from '../../navigation/routes';
import { CatalogHeaderActions } from '../client-mode/CatalogHeaderActions';
import { useGetFrameQuery } from './catalogEndpoints';
import { getVariant } from './catalogFrame';
import { DetailLayout, DetailPlaceholder } from './detail/DetailLayout';
import { FrameActions } from './detail/FrameActions';
import { FrameFacts } from './detail/FrameFacts';
import { FrameGallery } from './detail/FrameGallery';
import { TryOnPrerequisiteDialog } from './detail/TryOnPrerequisiteDialog';
import { FrameUnavailable } from './FrameUnavailable';

export function FrameDetailScreen({ navigation, route }: RouteProps<'FrameDetail'>): ReactElement {
  const { currentData: frame, isError, refetch } = useGetFrameQuery(route.params.frameId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function renderContent(): ReactElement {
    if (isError) {
      return <LoadFailure onRetry={refetch} />;
    }
    if (frame === undefined) {
      return <DetailPlaceholder />;
    }
    if (frame === null) {
      return <FrameUnavailable onBack={navigation.goBack} />;
    }
    const variant = getVariant(frame, route.params.variantId);
    return (
      <DetailLayout
        gallery={<FrameGallery frame={frame} variant={variant} />}
        facts={
          <FrameFacts
            frame={frame}
            variant={variant}
            onSelectVariant={({ id }) => navigation.setParams({ variantId: id })}
          />
        }
        actions={
          <FrameActions
            frame={frame}
            variant={variant}
            onMissingPrerequisite={() => setIsDialogOpen(true)}
          />
        }
      />
    );
  }

  return (
    <Screen background="screen">
      <ScreenHeader onBack={navigation.goBack}>
        <CatalogHeaderActions />
      </ScreenHeader>
      {renderContent()}
      {isDialogOpen && <TryOnPrerequisiteDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
