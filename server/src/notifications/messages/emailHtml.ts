// Tables, inline styles and opaque colours, because mail clients support little else. `html` escapes every value.
import { html } from 'hono/html';
import type { HtmlEscapedString } from 'hono/utils/html';

import { COLORS, FONT_FAMILY } from '../../theme.ts';
import type { EmailContent, EmailRow } from './emailContent.ts';

type Markup = ReturnType<typeof html>;

const CODE_COLORS = {
  pickup: { background: '#0D2A29', border: '#0A5B47', label: '#00E297' },
  verification: { background: '#0D1F3C', border: '#123F85', label: '#B3C5FF' },
};

/** Invisible characters that fill the inbox preview, which would otherwise run on into the code. */
const PREVIEW_PADDING = '\u200C\u00A0'.repeat(120);

function renderBlock(style: string, content: Markup | Markup[]): Markup {
  return html`<table
    role="presentation"
    width="100%"
    cellpadding="0"
    cellspacing="0"
    style="table-layout: fixed; margin-bottom: 12px"
  >
    <tr>
      <td style="${style}">${content}</td>
    </tr>
  </table>`;
}

function renderCode({ kind, label, value, hint }: NonNullable<EmailContent['code']>): Markup {
  const colors = CODE_COLORS[kind];
  return renderBlock(
    `padding: 24px 16px; text-align: center; border-radius: 24px; background: ${colors.background}; border: 1px solid ${colors.border}`,
    html`<div
        style="font-size: 12px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; color: ${colors.label}"
      >
        ${label}
      </div>
      <div
        style="padding: 4px 0 4px 8px; font-size: 40px; line-height: 56px; font-weight: 700; letter-spacing: 8px; color: ${COLORS.heading}"
      >
        ${value}
      </div>
      <div style="font-size: 14px; line-height: 20px; color: ${COLORS.secondary}">${hint}</div>`,
  );
}

function renderRow({ label, value, isMoney }: EmailRow): Markup {
  return html`<tr>
    <td width="38%" valign="top" style="padding: 8px 8px 8px 0; color: ${COLORS.muted}">${label}</td>
    <td
      align="right"
      valign="top"
      style="padding: 8px 0; font-weight: 600; color: ${isMoney ? COLORS.money : COLORS.body}"
    >
      ${value}
    </td>
  </tr>`;
}

function renderSection(rows: EmailRow[]): Markup {
  return renderBlock(
    `padding: 12px 20px; border-radius: 24px; background: ${COLORS.card}; border: 1px solid ${COLORS.cardBorder}`,
    html`<table
      role="presentation"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="table-layout: fixed; font-size: 14px; line-height: 20px"
    >
      ${rows.map(renderRow)}
    </table>`,
  );
}

function renderLink({ label, url }: { label: string; url: string }, index: number): Markup {
  return renderBlock(
    `text-align: center; border-radius: 26px; background: ${index === 0 ? COLORS.action : COLORS.raised}`,
    html`<a
      href="${url}"
      style="display: block; padding: 14px 20px; font-weight: 600; text-decoration: none; color: ${COLORS.onAction}"
      >${label}</a
    >`,
  );
}

export function renderEmailHtml({ subject, heading, summary, code, sections, links, footer }: EmailContent): string {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; background: ${COLORS.screen}">
        <div style="display: none; max-height: 0; overflow: hidden">${summary}${PREVIEW_PADDING}</div>
        <table
          role="presentation"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          bgcolor="${COLORS.screen}"
          style="table-layout: fixed; background-image: linear-gradient(${COLORS.glow}, ${COLORS.screen} 200px)"
        >
          <tr>
            <td style="padding: 32px 20px">
              <div
                style="max-width: 480px; margin: 0 auto; font-family: ${FONT_FAMILY}; font-size: 16px; line-height: 24px; word-wrap: break-word; color: ${COLORS.body}"
              >
                <div style="font-size: 20px; font-weight: 700; color: ${COLORS.money}">Holdpoint</div>
                <h1 style="margin: 32px 0 8px; font-size: 28px; line-height: 34px; color: ${COLORS.heading}">
                  ${heading}
                </h1>
                <p style="margin: 0 0 24px">${summary}</p>
                ${code && renderCode(code)} ${sections?.map(renderSection)} ${links?.map(renderLink)}
                <p style="margin: 24px 0 0; font-size: 13px; line-height: 20px; color: ${COLORS.muted}">${footer}</p>
              </div>
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  // `html` returns a promise only when it interpolates one. The source's indentation is dropped.
  return (document as HtmlEscapedString).toString().replace(/\n\s*/g, ' ');
}
