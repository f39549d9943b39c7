import { useToast } from '../components/Toast';
import { describeSaveError } from './localApi';

/** Resolves to whether the mutation succeeded. */
type ReportSave = (mutation: Promise<{ error?: unknown }>, message?: string) => Promise<boolean>;

/** Returns a function that toasts the error of a mutation, or `message` if it succeeds. */
export function useSaveFeedback(): ReportSave {
  const showToast = useToast();
  return async (mutation, message) => {
    const { error } = await mutation;
    if (error) {
      showToast({ message: describeSaveError(error), isError: true });
    } else if (message) {
      showToast({ message });
    }
    return !error;
  };
}
