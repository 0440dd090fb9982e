import { Linking } from 'react-native';

import { i18n } from '../i18n';
import { showToast } from './toast';

export function openLink(href: string): void {
  Linking.openURL(href).catch(() => showToast(i18n.t('post.linkFailed')));
}
