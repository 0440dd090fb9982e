import type { ProfileUpdate, User } from '@quadwire/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateProfile } from '../../api/services/account.service';
import { setCurrentUser } from '../../store/sessionStore';

/** Sends `PUT /me` and stores the updated user. */
export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  return useMutation({ mutationFn: updateProfile, onSuccess: setCurrentUser });
}
