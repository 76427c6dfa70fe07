import {html} from 'hono/html';

import type {Mail} from '../../../shared/mail/mailer';

type MailContent = {
  to: string;
  title: string;
  body: string;
  action: string;
  link: string;
  note: string;
};

const INK = '#1D1A49';
const SECONDARY = '#67648E';
const ACCENT = '#1068B5';
const PAGE = '#F7F6FB';
const GRADIENT = 'linear-gradient(90deg, #8C5CDA, #2079C7, #8C5CDA)';

// Names are typed by users, and a line break in one must not start a line of its own.
const onOneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

// Mail programs take only tables and inline styles. The `html` tag escapes every value.
const toHtml = ({title, body, action, link, note}: MailContent) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="margin: 0; padding: 32px 12px; background: ${PAGE}">
        <table
          role="presentation"
          align="center"
          width="100%"
          style="max-width: 520px; color: ${INK}; font: 16px/24px system-ui, Arial, sans-serif">
          <tr>
            <td align="center" style="padding-bottom: 24px; font-size: 26px; font-weight: 700">
              Turnwell
            </td>
          </tr>
          <tr>
            <td style="padding: 32px 24px; border-radius: 28px; background: white">
              <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px">${title}</h1>
              <p style="margin: 0 0 32px">${body}</p>
              <a
                href="${link}"
                style="display: block; padding: 12px 24px; border-radius: 24px; background-color: ${ACCENT}; background-image: ${GRADIENT}; color: white; font-weight: 500; text-align: center; text-decoration: none"
                >${action}</a
              >
              <p style="margin: 32px 0 0; color: ${SECONDARY}; font-size: 14px; line-height: 20px">
                ${note}
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding: 24px; color: ${SECONDARY}; font-size: 13px; line-height: 18px">
              If the button does not work, paste this address into your browser:<br />
              <a href="${link}" style="color: ${ACCENT}; word-break: break-all">${link}</a>
            </td>
          </tr>
        </table>
      </body>
    </html>`;

/** A mail with one link to follow, as plain text and as HTML. */
export const composeMail = (draft: MailContent): Mail => {
  const content = {...draft, title: onOneLine(draft.title), body: onOneLine(draft.body)};
  const {to, title, body, action, link, note} = content;
  return {
    to,
    subject: title,
    text: `${body}\n\n${action}:\n${link}\n\n${note}\n\nTurnwell\n`,
    html: String(toHtml(content)),
  };
};
