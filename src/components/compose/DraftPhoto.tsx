import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../platform/services';
import { themes, useTheme } from '../../theme';

/** Fills its parent with a photo from `DraftImageStorage`. */
export function DraftPhoto({ imageKey }: { imageKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { draftImageStorage } = useServices();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    draftImageStorage.getImageUri(imageKey).then(setUri, () => setUri(null));
  }, [draftImageStorage, imageKey]);

  if (uri === undefined) return null;
  if (uri === null) return <ImageBrokenIcon color={colors.textTertiary} />;
  return (
    <Image
      source={uri}
      cachePolicy="none"
      accessible
      accessibilityLabel={t('compose.photo.preview')}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  // The server flattens transparency onto white, so the preview does too, in both schemes.
  image: { width: '100%', height: '100%', backgroundColor: themes.light.colors.screenBackground },
});
