import type { ImagePickerAsset } from 'expo-image-picker';

import { createUserStore } from './persistedStore';

interface PhotoPick {
  /** The form that last opened the picker. */
  formId: string | null;
  /** A photo that was picked for that form after Android had destroyed the app's activity. */
  recoveredAsset: ImagePickerAsset | null;
}

export const usePhotoPickStore = createUserStore<PhotoPick>({
  name: 'photoPick',
  version: 1,
  retention: 'session',
  initialState: { formId: null, recoveredAsset: null },
});
