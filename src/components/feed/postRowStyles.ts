import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const thumbnailSize = 96;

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
      // Room for the like button with four digits at 200% text size.
      paddingRight: 88,
    },
    author: { flexShrink: 1, marginLeft: 6 },
    age: { flexShrink: 0 },
    likeButton: { position: 'absolute', right: 0, bottom: spacing.xs },
  };
});
