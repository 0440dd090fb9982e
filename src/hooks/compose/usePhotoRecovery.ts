import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { usePhotoPickStore } from '../../store/photoPickStore';
import { draftFormId } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';

/**
 * Android can destroy the app's activity behind the photo picker, and the app then starts on Home.
 * This reopens the form that was waiting, whose `usePhotoPicker` imports the photo.
 */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { photoLibrary } = useServices();
  useEffect(() => {
    async function recoverPhoto(): Promise<void> {
      const { formId } = usePhotoPickStore.getState();
      if (formId === null) return;
      const recoveredAsset = await photoLibrary.getPendingPhoto();
      if (recoveredAsset === null) return;
      usePhotoPickStore.setState({ recoveredAsset });
      if (formId === draftFormId) navigation.navigate('Tabs', { screen: 'Submit' });
      else navigation.navigate('EditPost', { postId: formId });
    }
    recoverPhoto().catch(() => showToast(i18n.t('compose.photo.unreadable')));
  }, [navigation, photoLibrary]);
}
