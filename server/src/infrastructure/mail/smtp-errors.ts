/** The fields that nodemailer adds to an error when the relay has responded. */
interface SmtpReply {
  command?: string;
  response?: string;
  responseCode?: number;
}

const MAILBOX_REPLY_CODES = [550, 551, 552, 553];
/** Enhanced status codes (RFC 3463) for the sender's address, quota and right to relay. */
const SENDER_STATUS_PATTERN = /^\d+[ -]5\.(1\.[078]|4\.5|7\.\d+)\b/;
/** A denial of that right without an enhanced status code. */
const RELAY_DENIAL_PATTERN = /^\d+[ -](?!5\.).*\brelay/i;

export function isTemporaryRejection(error: unknown): boolean {
  const { responseCode = 0 } = error as SmtpReply;
  return responseCode >= 400 && responseCode < 500;
}

/** True if the relay permanently rejected the recipient, and not the sender or the message. */
export function isMailboxRejection(error: unknown): boolean {
  const { command, response = '', responseCode = 0 } = error as SmtpReply;
  return (
    command === 'RCPT TO' &&
    MAILBOX_REPLY_CODES.includes(responseCode) &&
    !SENDER_STATUS_PATTERN.test(response) &&
    !RELAY_DENIAL_PATTERN.test(response)
  );
}
