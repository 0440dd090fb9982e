import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerAsset,
} from 'expo-image-picker';

export interface PhotoLibrary {
  /** Opens the system picker. It needs no permission, so none is requested; a denial is honored. */
  pickPhoto: () => Promise<ImagePickerAsset | 'cancelled' | 'denied'>;
  /** Returns, once, a photo that was picked after Android had destroyed the app's activity. */
  getPendingPhoto: () => Promise<ImagePickerAsset | null>;
}

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0] ?? 'cancelled';
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.[0] ?? null;
  },
};
