import { AUTO_HIDE_REPORT_COUNT, type ModerationAction } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText, AuthorName, CaptionLine } from '../common';
import { Quotation } from './Quotation';

const operatorActionTypes: ModerationAction['type'][] = [
  'grant_moderator',
  'revoke_moderator',
  'delete_post',
  'operator_verify',
  'operator_unverify',
];

function describeActor({ type, moderator }: ModerationAction): string {
  if (moderator) return i18n.t('moderation.log.byModerator', { name: moderator.displayName });
  if (type === 'auto_unverify') return i18n.t('moderation.log.byNameChange');
  if (type === 'auto_remove_notice') return i18n.t('moderation.log.byEdit');
  if (type === 'auto_hide') {
    return i18n.t('moderation.log.byReports', { count: AUTO_HIDE_REPORT_COUNT });
  }
  return operatorActionTypes.includes(type)
    ? i18n.t('moderation.log.byOperator')
    : i18n.t('moderation.log.byFormerModerator');
}

function describePost({ post, deletedPost }: ModerationAction): string | undefined {
  if (!deletedPost) return post?.title;
  return deletedPost.title === null
    ? i18n.t('moderation.log.deletedPostByTime', { time: formatDateTime(deletedPost.createdAt) })
    : i18n.t('moderation.log.deletedPostByTitle', { title: deletedPost.title });
}

interface ActionSummaryProps {
  action: ModerationAction;
  /** Names the member acted on, where the context does not. */
  isMemberShown?: boolean;
}

/** One entry of the moderation log: what was done, to what, why, by whom and when. */
export function ActionSummary({ action, isMemberShown = false }: ActionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { type, member, detail, suspendedUntil } = action;
  const postText = describePost(action);
  return (
    <View style={styles.summary}>
      <AppText weight="semibold">
        {t(`moderation.log.types.${type}`, {
          until: suspendedUntil ? formatDateTime(suspendedUntil) : '',
        })}
      </AppText>
      {postText !== undefined && (
        <AppText variant="excerpt" numberOfLines={2}>
          {postText}
        </AppText>
      )}
      {isMemberShown && (
        <AuthorName
          author={member ?? { displayName: t('moderation.log.formerMember'), isVerified: false }}
          variant="excerpt"
          color="textSecondary"
          numberOfLines={1}
        />
      )}
      {detail !== null && (
        <Quotation
          text={type === 'reset_name' ? t('moderation.log.previousName', { name: detail }) : detail}
        />
      )}
      <CaptionLine parts={[describeActor(action), formatDateTime(action.createdAt)]} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 3 } });
