import { COLORS, FONT_FAMILY } from '../theme.ts';

export const STYLES = `
  * { box-sizing: border-box; }
  body {
    margin: 0;
    background: ${COLORS.screen} linear-gradient(${COLORS.glow}, ${COLORS.screen} 200px) no-repeat;
    color: ${COLORS.body};
    font: 1rem/1.5 ${FONT_FAMILY};
    overflow-wrap: anywhere;
  }
  main { max-width: 480px; margin: 0 auto; padding: 32px 20px; }
  header { color: ${COLORS.money}; font-size: 1.25rem; font-weight: 700; }
  h1 { margin: 32px 0 8px; color: ${COLORS.heading}; font-size: 1.75rem; line-height: 1.2; }
  h2 { margin: 0; color: ${COLORS.muted}; font-size: 0.75rem; letter-spacing: 1px; text-transform: uppercase; }
  p { margin: 8px 0 0; }
  strong { color: ${COLORS.heading}; }
  section {
    margin-top: 16px;
    padding: 20px;
    border: 1px solid ${COLORS.cardBorder};
    border-radius: 24px;
    background: ${COLORS.card};
  }
  section p { color: ${COLORS.secondary}; font-size: 0.875rem; }
  section p + h2 { margin-top: 16px; }
  form { margin-top: 24px; }
  form + section { margin-top: 32px; }
  label { display: block; margin-bottom: 8px; color: ${COLORS.secondary}; font-size: 0.875rem; font-weight: 600; }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
  input { border: 1px solid ${COLORS.muted}; border-radius: 12px; background: ${COLORS.card}; color: ${COLORS.heading}; }
  button {
    border: 0;
    border-radius: 26px;
    background: ${COLORS.action};
    color: ${COLORS.onAction};
    font-weight: 600;
    cursor: pointer;
  }
  button:active { transform: scale(0.98); }
  a { display: block; margin-top: 8px; padding: 12px; color: ${COLORS.link}; font-weight: 600; text-align: center; }
  :focus-visible { outline: 2px solid ${COLORS.link}; outline-offset: 2px; }
  .field { margin-bottom: 16px; }
  .destructive { background: ${COLORS.danger}; color: ${COLORS.screen}; }
  .error { color: ${COLORS.danger}; font-size: 0.875rem; }
  .code { color: ${COLORS.heading}; font-size: 2rem; font-weight: 700; letter-spacing: 6px; }
`;
