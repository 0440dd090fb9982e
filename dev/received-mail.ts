/** A message of the development mail server, as the tools server sends it to the preview. */
export interface ReceivedMail {
  /** Envelope recipients (RCPT TO), which include Bcc addresses. */
  recipients: string[];
  subject: string;
  text: string;
  html: string | null;
  /** The first six-digit number in the subject or the text, if there is one. */
  signInCode: string | null;
  backupCode: string | null;
  receivedAt: string;
}
