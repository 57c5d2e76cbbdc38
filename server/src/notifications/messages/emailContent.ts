import type { EmailMessage } from '../senders.ts';
import { renderEmailHtml } from './emailHtml.ts';

/** What an email says. The text part and the HTML part are both rendered from it. */
export interface EmailContent {
  subject: string;
  heading: string;
  /** Also the inbox preview, which shows on lock screens: it must not hold a code. */
  summary: string;
  code?: { kind: 'pickup' | 'verification'; label: string; value: string; hint: string };
  /** Each section is one card. */
  sections?: EmailRow[][];
  /** The first link is the primary button. */
  links?: { label: string; url: string }[];
  footer: string;
}

export interface EmailRow {
  label: string;
  value: string;
  isMoney?: boolean;
}

export type RenderedEmail = Pick<EmailMessage, 'subject' | 'text' | 'html'>;

function renderEmailText({ heading, summary, code, sections = [], links = [], footer }: EmailContent): string {
  const paragraphs = [
    heading,
    summary,
    code && `${code.label}: ${code.value}\n${code.hint}`,
    ...sections.map((rows) => rows.map((row) => `${row.label}: ${row.value}`).join('\n')),
    links.map((link) => `${link.label}: ${link.url}`).join('\n'),
    footer,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

export function renderEmail(content: EmailContent): RenderedEmail {
  return { subject: content.subject, text: renderEmailText(content), html: renderEmailHtml(content) };
}
