import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { DecisionButtons } from './DecisionButtons';
import { ReportDetails } from './ReportDetails';
import { ReviewStatus } from './ReviewStatus';

/** A post's reports and the decisions on them, above the post in its detail. */
export function ReviewPanel({
  item,
  onHide,
}: ComponentProps<typeof DecisionButtons>): ReactElement {
  return (
    <View testID="review-panel" style={useStyles().panel}>
      <ReviewStatus item={item} />
      <ReportDetails postId={item.post.id} summary={item} />
      <DecisionButtons item={item} onHide={onHide} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
