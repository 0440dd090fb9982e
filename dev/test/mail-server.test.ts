import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startMailServer } from '../mail-server';

test('records mail and returns the newest code of each address', async () => {
  const onMessage = vi.fn();
  const mailServer = await startMailServer(onMessage);
  onTestFinished(() => mailServer.close());
  const transport = createTransport(mailServer.url, { from: 'sender@example.edu' });

  await transport.sendMail({ to: 'first@example.edu', text: 'Your code is 111111.' });
  await transport.sendMail({ to: 'first@example.edu', subject: '022222 is your code' });
  await transport.sendMail({ to: 'second@example.edu', text: 'Your code is 333333.' });
  await transport.sendMail({ bcc: 'first@example.edu', text: 'Post 12345678 was hidden.' });

  expect(mailServer.getSignInCode('first@example.edu')).toBe('022222');
  expect(mailServer.getSignInCode('second@example.edu')).toBe('333333');
  expect(() => mailServer.getSignInCode('third@example.edu')).toThrow('third@example.edu');
  expect(onMessage).toHaveBeenCalledTimes(4);
  expect(mailServer.messages.at(-1)).toMatchObject({
    recipients: ['first@example.edu'],
    signInCode: null,
  });
});
