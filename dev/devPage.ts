import {html} from 'hono/html';

import {LOGINS, PATIENT_PHONE} from './demo/demoClinic';
import {PASSWORD} from './people';
import type {CaughtMessage} from './standIns';

const SHOWN_MESSAGES = 50;

const withLinks = (text: string) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}">${part}</a>` : part));

const messageCard = ({channel, to, subject, text}: CaughtMessage) =>
  html`<section>
    <small>${channel === 'sms' ? 'SMS' : 'Mail'} to ${to}</small>
    <h3>${subject}</h3>
    <pre>${withLinks(text)}</pre>
  </section>`;

export const devPage = (messages: CaughtMessage[]) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Turnwell for developers</title>
      <style>
        body {
          font: 16px system-ui;
          color: #1d1a49;
          background: #f7f6fb;
          max-width: 720px;
          margin: auto;
          padding: 12px;
        }
        section {
          background: #fff;
          border-radius: 28px;
          padding: 20px;
          margin: 16px 0;
          overflow-x: auto;
        }
        td {
          padding: 6px 16px 6px 0;
        }
        h3 {
          margin: 4px 0;
        }
        pre {
          font: inherit;
          margin: 0;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
        small {
          color: #67648e;
        }
        a {
          color: #1068b5;
        }
      </style>
      <h1>Turnwell for developers</h1>
      <p>
        <a href="/app/" target="_blank">Open the app</a>. Each tab can be a different member of
        staff.
      </p>
      <h2>Demo logins</h2>
      <section>
        <table>
          ${Object.values(LOGINS).map(
            ({label, email, displayName}) =>
              html`<tr>
                <td>${label}</td>
                <td><code>${email}</code></td>
                <td>${displayName}</td>
              </tr>`,
          )}
        </table>
        <p>
          Every password is <code>${PASSWORD}</code>. The patient can also sign in by phone with
          <code>${PATIENT_PHONE}</code>; reload this page for the code.
        </p>
      </section>
      <h2>Caught mail and SMS</h2>
      ${messages.length ? messages.slice(0, SHOWN_MESSAGES).map(messageCard) : html`<p>Nothing has been sent yet.</p>`}
    </html>`;
