import type { Frame } from '../../src/api/types';
import type { ClientDetails } from '../../src/features/clients/client';
import { saveClient } from '../../src/features/clients/clientRepository';
import type { PhotoAngle } from '../../src/features/photos/clientPhoto';
import { savePhotos } from '../../src/features/photos/photoRepository';
import type {
  ShortlistAddition,
  SnapshotAddition,
} from '../../src/features/shortlist/shortlistItem';
import { buildFrame, buildSupplier } from '../fake-server/catalogFixtures';
import type { NodeAccount } from './createTestAccount';

const IMAGE_SIZE = { widthPx: 1200, heightPx: 1600 };

export function buildClientDetails(overrides: Partial<ClientDetails> = {}): ClientDetails {
  return {
    firstName: 'Ada',
    lastName: 'Lovelace',
    dateOfBirth: null,
    phone: null,
    email: null,
    pdMm: null,
    faceShape: null,
    notes: null,
    ...overrides,
  };
}

/** Returns the new client's id. */
export function addTestClient(
  account: NodeAccount,
  overrides: Partial<ClientDetails> = {},
): Promise<string> {
  return saveClient(account, { id: null, details: buildClientDetails(overrides) });
}

function createTemporaryImage({ services }: NodeAccount): string {
  return services.controls.disk.createTemporaryFile(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
}

/** Stores photos that have no markers. */
export function addTestPhotos(
  account: NodeAccount,
  clientId: string,
  angles: PhotoAngle[] = ['front', 'side'],
): Promise<void> {
  const photos = angles.map(angle => ({
    ...IMAGE_SIZE,
    angle,
    uri: createTemporaryImage(account),
    faceAnchors: null,
  }));
  return savePhotos(account, clientId, photos);
}

export function buildAddition(
  clientId: string,
  source: ShortlistAddition['source'] = 'retailer',
  frame: Frame = buildFrame(),
): ShortlistAddition {
  const catalogFrame = { ...frame, supplierName: buildSupplier().name, isInStore: false };
  return { clientId, source, frame: catalogFrame, variant: frame.variants[0] };
}

export function buildSnapshot(account: NodeAccount, addition: ShortlistAddition): SnapshotAddition {
  return {
    ...addition,
    snapshotUri: createTemporaryImage(account),
    details: { ...IMAGE_SIZE, angle: 'front', scaleLabel: 'Size approximate', pupils: null },
  };
}
