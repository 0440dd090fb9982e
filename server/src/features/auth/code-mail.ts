import { formatBackupCode, SIGN_IN_CODE_LIFETIME_MINUTES } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import { html, type Html } from '../../infrastructure/html';
import type { MailMessage } from '../../infrastructure/mail/mailer';
import type { MailedCodes } from './sign-in-codes';

// Mail clients drop style sheets and SVG and block images, hence tables and inline styles.
function renderLogoCell(color = '#FFFFFF', radius = '4px'): Html {
  return html`<td width="14" height="14" style="background:${color};border-radius:${radius}"></td>`;
}

export function createCodeMail(
  config: Config,
  email: string,
  { shortCode, backupCode }: MailedCodes,
): MailMessage {
  const instruction = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
  const warning =
    "Keep it to yourself: nobody from Quadwire or the university will ask for it. If you didn't ask for a code, you can ignore this e-mail.";
  const backupLabel = 'If the app asks for your backup code, enter';
  const backupText = formatBackupCode(backupCode);
  const footer = `Quadwire at ${config.communityName}. Questions? Write to ${config.contactEmail}`;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Your Quadwire sign-in code</title>
      </head>
      <body style="margin:0;padding:24px 16px;background:#F3F5F7">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          style="max-width:480px;font:16px/24px -apple-system,Roboto,Arial,sans-serif"
        >
          <tr>
            <td style="padding:28px;background:#0C1015;border-radius:12px 12px 0 0">
              <table role="presentation" cellspacing="3" cellpadding="0">
                <tr>
                  ${[renderLogoCell(), renderLogoCell()]}
                </tr>
                <tr>
                  ${[renderLogoCell(), renderLogoCell('#ED4956', '7px 7px 0 7px')]}
                </tr>
              </table>
              <p style="margin:12px 0 4px;font-size:24px;color:#FFFFFF"><b>Quadwire</b></p>
              <p style="margin:0;color:#B4BDC8">${config.communityName}</p>
            </td>
          </tr>
          <tr>
            <td style="padding:28px;background:#FFFFFF;color:#0C1015;border-radius:0 0 12px 12px">
              <h1 style="margin:0;font-size:22px">Your sign-in code</h1>
              <p style="padding:24px 0;background:#F3F5F7;border-radius:12px;text-align:center">
                <b style="font-size:36px;letter-spacing:8px">${shortCode}</b>
              </p>
              <p>${instruction}</p>
              <p style="margin:0;font-size:14px;line-height:20px;color:#4E5969">${warning}</p>
              <p
                style="margin:16px 0 0;padding-top:16px;border-top:1px solid #DEE2E5;font-size:13px;line-height:20px;color:#4E5969"
              >
                ${backupLabel}
                <b style="font-family:Menlo,Consolas,monospace;white-space:nowrap">${backupText}</b>
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding:16px 28px;font-size:13px;line-height:18px;color:#4E5969">
              ${footer}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return {
    to: email,
    subject: `${shortCode} is your Quadwire sign-in code`,
    text: [
      `Your Quadwire sign-in code is ${shortCode}`,
      instruction,
      warning,
      `${backupLabel} ${backupText}`,
      footer,
    ].join('\n\n'),
    html: document.markup,
  };
}
