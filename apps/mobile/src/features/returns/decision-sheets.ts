import { Refusal } from '@seller-console/domain';
import { toast } from '@/services/toast';

export interface DecisionSheetProps {
  /** The sheet stays mounted while hidden, so closing it by mistake loses nothing that was typed. */
  visible: boolean;
  onClose(): void;
}

/** When someone else acted first, the sheet closes to show what they did. Any other failure keeps it open. */
export function reportFailedDecision(error: Error, close: () => void): void {
  toast.error(error);
  if (error instanceof Refusal && error.status === 409) close();
}
