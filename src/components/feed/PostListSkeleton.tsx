import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../common';
import { usePostRowStyles } from './postRowStyles';

const titleWidths = ['88%', '64%', '76%', '92%', '58%'] as const;

export function PostListSkeleton(): ReactElement {
  const rowStyles = usePostRowStyles();
  return (
    <Skeleton>
      {titleWidths.map((titleWidth, index) => (
        <View key={titleWidth} style={[rowStyles.row, rowStyles.content]}>
          <View style={rowStyles.summary}>
            <View style={[rowStyles.text, styles.spaced]}>
              <SkeletonBlock width={44} height={20} />
              <SkeletonBlock width={titleWidth} height={20} />
              <SkeletonBlock height={14} />
              <SkeletonBlock width="70%" height={14} />
            </View>
            {index !== 2 && <View style={rowStyles.thumbnail} />}
          </View>
          <View style={[rowStyles.byline, styles.spaced]}>
            <SkeletonBlock width={20} height={20} radius={radii.full} />
            <SkeletonBlock width={112} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ spaced: { gap: spacing.sm } });
