import { getFailureReason } from '../sync/TransferError';
import { UnreadableModelError } from './model/loadFrameModel';

/** Why no frame can be drawn. Each value names its text in the locale file. */
export type TryOnProblem =
  | 'noModel'
  | 'noPhotos'
  | 'unreadablePhoto'
  | 'unreadableModel'
  | 'offline'
  | 'storageFull'
  | 'failed'
  | 'graphics';

interface TryOnConditions {
  hasModel: boolean;
  hasPhoto: boolean;
  isPhotoUnreadable: boolean;
  hasGraphicsFailed: boolean;
  modelError: unknown;
}

export function findProblem(conditions: TryOnConditions): TryOnProblem | null {
  if (!conditions.hasModel) {
    return 'noModel';
  }
  if (!conditions.hasPhoto) {
    return 'noPhotos';
  }
  if (conditions.isPhotoUnreadable) {
    return 'unreadablePhoto';
  }
  if (conditions.hasGraphicsFailed) {
    return 'graphics';
  }
  if (conditions.modelError instanceof UnreadableModelError) {
    return 'unreadableModel';
  }
  return conditions.modelError === null ? null : getFailureReason(conditions.modelError);
}
