import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openLink } from '../../utils/openLink';
import { splitTextAtLinks } from '../../utils/textLinks';
import { AppText } from '../common';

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
