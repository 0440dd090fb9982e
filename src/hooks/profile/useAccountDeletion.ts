import { deleteAccount, fetchCurrentUser } from '../../api/services/account.service';
import { useServices } from '../../platform/services';
import { eraseDeletedAccount } from '../../store/sessionLifecycle';
import { useWrite, type WriteState } from '../common/useWrite';

/** Deletes the account on the server, then everything that this device keeps for it. */
export function useAccountDeletion(): WriteState {
  const services = useServices();
  return useWrite({
    key: ['accountDeletion'],
    sendRequest: deleteAccount,
    // If the account is deleted, the 401 response to any request erases it from the device.
    findResult: () => fetchCurrentUser().then(() => null),
    onSuccess: () => eraseDeletedAccount(services),
  });
}
