import type {Question} from '../../shared/ui/modals/Dialog';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useToaster} from './useToaster';

/** Asks first, then runs the action, and shows a toast if it fails. */
export const useConfirmedAction = () => {
  const confirm = useConfirm();
  const toaster = useToaster();
  return async ({action, ...question}: Question & {action: () => Promise<unknown>}) => {
    if (await confirm(question)) {
      await action().catch(toaster.problem);
    }
  };
};
