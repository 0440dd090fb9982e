import { formatLinkLabel, splitTextAtLinks } from '@quadwire/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { openLink } from '../../utils/openLink';
import { AppText } from '../common';

function renderLinkedText(body: string, communityDomains?: string[]): ReactNode {
  return splitTextAtLinks(body, communityDomains).map(({ text, href }, index) =>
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
        {formatLinkLabel(href)}
      </AppText>
    ),
  );
}

/** The selectable text of a post, with tappable links. */
export const PostBody = memo(function PostBody({ body }: { body: string }): ReactElement {
  const communityDomains = useCommunityConfig().data?.allowedEmailDomains;
  return (
    <AppText selectable variant="detailBody">
      {renderLinkedText(body, communityDomains)}
    </AppText>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
