import type { ModerationItem, PostDecision } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePostDecision } from '../../hooks/moderation/usePostDecision';
import { spacing } from '../../theme';
import { Button } from '../common';

interface DecisionButtonsProps {
  item: ModerationItem;
  /** Opens the sheet that asks for a reason. */
  onHide: (item: ModerationItem) => void;
}

/** The decisions that apply to a reported or hidden post. */
export function DecisionButtons({ item, onHide }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { post, reportCount, isReported, isEditedWhileHidden } = item;
  const { startWrite, isPending, input } = usePostDecision(post.id);
  const pendingDecision = isPending && input ? input.decision : null;
  const isHidden = post.status === 'hidden';

  function startDecision(decision: PostDecision): void {
    if (decision === 'hide' && isReported) onHide(item);
    else void startWrite({ post, decision, expectedReportCount: reportCount });
  }

  function renderDecision(decision: PostDecision): ReactElement {
    return (
      <Button
        label={t(
          `moderation.decisions.${decision === 'hide' && isHidden ? 'keepHidden' : decision}`,
        )}
        variant={decision === 'hide' ? 'primary' : 'secondary'}
        size="compact"
        isLoading={pendingDecision === decision}
        isDisabled={pendingDecision !== null}
        onPress={() => startDecision(decision)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.decisions}>
      {(isReported || isEditedWhileHidden) && renderDecision('hide')}
      {isHidden && renderDecision('restore')}
      {isReported && renderDecision('dismiss')}
    </View>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
