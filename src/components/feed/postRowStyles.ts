import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const thumbnailSize = 96;
/** Fits four digits at 200% text size. */
const likeButtonWidth = 88;

/** Shared by a row and its skeleton, so that the two line up. */
export const usePostRowStyles = createThemedStyles((colors) => {
  const image = { borderRadius: radii.image, backgroundColor: colors.controlBackground };
  return {
    row: { borderBottomWidth: sizes.hairline, borderColor: colors.separator },
    content: { paddingTop: 14, paddingBottom: spacing.xs, paddingHorizontal: sizes.screenMargin },
    pressed: { backgroundColor: colors.controlBackground },
    fullWidthImage: { ...image, aspectRatio: 16 / 9, marginBottom: 14 },
    summary: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1, gap: spacing.xs },
    thumbnail: { ...image, width: thumbnailSize, height: thumbnailSize },
    byline: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: likeButtonWidth,
    },
    author: { flexShrink: 1, marginLeft: 6 },
    age: { flexShrink: 0 },
    stackedByline: { flexWrap: 'wrap', paddingRight: 0, paddingVertical: 6 },
    stackedAuthor: { flex: 1 },
    stackedAge: { width: '100%', paddingRight: likeButtonWidth },
    likeButton: { position: 'absolute', right: 0, bottom: spacing.xs },
  };
});
