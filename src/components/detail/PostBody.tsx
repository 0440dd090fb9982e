import { memo, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { i18n } from '../../i18n';
import { splitTextAtLinks } from '../../utils/textLinks';
import { showToast } from '../../utils/toast';
import { AppText } from '../common';

function openLink(href: string): void {
  Linking.openURL(href).catch(() => showToast(i18n.t('post.linkFailed')));
}

function renderLinkedText(body: string): ReactNode {
  return splitTextAtLinks(body).map(({ text, href }, index) =>
    href === undefined ? (
      text
    ) : (
      <AppText
        key={index}
        role="link"
        variant="detailBody"
        color="newsChipText"
        onPress={() => openLink(href)}
        style={styles.link}
      >
        {text}
      </AppText>
    ),
  );
}

/** The selectable text of a post, with tappable links. */
export const PostBody = memo(function PostBody({ body }: { body: string }): ReactElement {
  return (
    <AppText selectable variant="detailBody">
      {renderLinkedText(body)}
    </AppText>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
