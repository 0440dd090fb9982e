import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '../../../src/components/common';
import type { ReceivedMail } from '../../received-mail';
import { serverUrls } from '../server-urls';
import { PanelRow, PanelSection } from './panel-section';

const POLL_INTERVAL_MS = 1000;

function MailRow({ message }: { message: ReceivedMail }): ReactElement {
  const { recipients, subject, text, signInCode, backupCode, receivedAt } = message;
  const time = new Date(receivedAt).toLocaleTimeString(undefined, { timeStyle: 'short' });
  return (
    <PanelRow copyText={signInCode}>
      <AppText variant="caption" color="textTertiary">
        To {recipients.join(', ')} · {time}
      </AppText>
      <AppText selectable variant={signInCode ? 'wordmark' : 'rowTitle'}>
        {signInCode ?? subject}
      </AppText>
      <AppText selectable variant="footnote" color="textSecondary">
        {backupCode ? `Backup code ${backupCode}` : text.trim()}
      </AppText>
    </PanelRow>
  );
}

export function MailSection(): ReactElement {
  const { data: messages = [], isError } = useQuery<ReceivedMail[]>({
    queryKey: ['mail'],
    queryFn: async () => (await fetch(serverUrls.mailUrl)).json(),
    refetchInterval: POLL_INTERVAL_MS,
    // The tools server is on loopback, so it responds while the machine has no network.
    networkMode: 'always',
    retry: false,
  });
  return (
    <PanelSection title="Received mail">
      {(isError || messages.length === 0) && (
        <PanelRow>
          <AppText variant="excerpt" color={isError ? 'errorText' : 'textSecondary'}>
            {isError
              ? 'Cannot load the mail. It is shown on the machine where npm run dev is running.'
              : 'Nothing yet. Ask for a sign-in code and it appears here.'}
          </AppText>
        </PanelRow>
      )}
      {messages.map((message) => (
        <MailRow key={`${message.receivedAt} ${message.recipients}`} message={message} />
      ))}
    </PanelSection>
  );
}
