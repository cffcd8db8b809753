import { LIGHT_COLORS } from '@/constants/theme';
import type { Size } from '@/lib/geometry/types';

import { html, type Html } from './html';
import { PHOTO_GAP_PT } from './photo-layout';

const { background, onPrimaryContainer, onSurface, onSurfaceVariant, primary, warning } = LIGHT_COLORS;
/** Opaque, because a translucent line makes a printer flatten the page. */
const RULE_COLOR = '#DADBE0';

/**
 * WebKit prints a CSS point larger than Chromium does, unless it has to shrink the body to fit the page. The
 * body's fixed width therefore gives both engines the same scale.
 */
export function renderStyles(contentSize: Size): Html {
  return html`<style>
    * {
      box-sizing: border-box;
      min-width: 0;
      margin: 0;
    }
    body {
      width: ${contentSize.width}pt;
      color: ${onSurface};
      font:
        9.5pt/13pt -apple-system,
        Roboto,
        Inter,
        'Helvetica Neue',
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      text-rendering: geometricPrecision;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
    }
    a {
      color: inherit;
      text-decoration: none;
    }
    .marker {
      display: block;
      height: 0.75pt;
    }
    b,
    .value {
      font-weight: 600;
    }
    bdi {
      white-space: pre-wrap;
    }
    img,
    svg {
      display: block;
    }
    h1 {
      padding: 16pt 0 4pt;
      font-size: 22pt;
      line-height: 26pt;
      letter-spacing: -0.4pt;
    }
    h2 {
      padding: 18pt 0 4pt;
      font-size: 12pt;
      line-height: 16pt;
    }
    h3 {
      margin-bottom: 5pt;
      padding: 6pt 0 2pt;
      border-bottom: 0.75pt solid ${RULE_COLOR};
      color: ${onPrimaryContainer};
      font-size: 9.5pt;
      font-weight: 600;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    .unbreakable,
    .row {
      page-break-inside: avoid;
    }
    .muted {
      color: ${onSurfaceVariant};
    }
    .warning {
      color: ${warning};
    }
    .location,
    .offset {
      color: ${onSurfaceVariant};
      font-size: 7.5pt;
      font-weight: 400;
    }
    .offset {
      white-space: nowrap;
    }
    .origin {
      display: inline-block;
    }
    .label {
      color: ${onSurfaceVariant};
      font-size: 7pt;
      font-weight: 600;
      letter-spacing: 0.4pt;
      text-transform: uppercase;
    }
    .icon {
      width: 11pt;
      height: 13pt;
    }

    .letterhead,
    .sign-off h1 {
      padding-bottom: 12pt;
      border-bottom: 2.25pt solid ${primary};
    }
    .letterhead {
      display: flex;
      align-items: center;
      gap: 12pt;
    }
    .logo {
      flex: none;
      max-width: 120pt;
      max-height: 40pt;
    }
    .company {
      flex: 1;
    }
    .company-name {
      font-size: 13pt;
      line-height: 17pt;
      font-weight: 700;
    }
    .report-date {
      flex: none;
      text-align: right;
    }
    .fields {
      display: flex;
      gap: 12pt;
      padding-top: 10pt;
    }
    .field {
      flex: 0 1 33.3%;
      max-width: calc(33.3% - 8pt);
    }
    .totals {
      display: flex;
      margin-top: 16pt;
      padding: 11pt 16pt 8pt;
      border-radius: 9pt;
      background: ${background};
    }
    .totals div {
      width: 25%;
      line-height: 19pt;
      white-space: nowrap;
    }
    .totals b {
      font-size: 16pt;
      font-weight: 700;
    }

    .row {
      display: flex;
      gap: 8pt;
      padding: 5pt 4pt;
      border-bottom: 0.75pt solid ${RULE_COLOR};
    }
    .row.label {
      padding: 2pt 4pt 3pt;
    }
    .section .section + .unbreakable > .entry:first-child {
      margin-top: 12pt;
    }

    /* Only iOS has this property. Its WebKit repeats no table header, and would part one from its first row. */
    @supports not (-webkit-touch-callout: none) {
      .section {
        display: table;
        width: 100%;
        table-layout: fixed;
      }
      .section-start {
        display: contents;
      }
      .section-title {
        display: table-caption;
        break-after: avoid;
      }
      .section-heading {
        display: table-header-group;
        break-inside: avoid;
        break-after: avoid;
      }
      .row-work-item {
        display: none;
      }
    }

    /* A float or a positioned box would be drawn, and therefore selected and read aloud, out of order. */
    .entry {
      display: table;
      width: 100%;
      table-layout: fixed;
    }
    .entry > div {
      display: table-cell;
      padding: 4pt 0;
    }
    .entry-time {
      width: 60pt;
    }
    .note {
      padding-left: 9pt;
      border-left: 1.5pt solid ${primary};
    }
    .note > .muted {
      break-after: avoid;
    }
    .note > bdi {
      display: block;
      unicode-bidi: plaintext;
    }
    .photo-headings,
    .photos {
      display: flex;
      gap: ${PHOTO_GAP_PT}pt;
    }
    .photo-headings {
      align-items: flex-end;
    }
    .photo-headings > :last-child {
      flex: auto;
    }
    .photos {
      padding-bottom: 7pt;
      font-size: 9pt;
      line-height: 12pt;
    }
    .photos img {
      margin-bottom: 4pt;
    }
    /* Not a margin: one that passes the end of the page adds a page with only the repeated heading. */
    .drawing-block {
      padding: 2pt 0 6pt;
    }
    .drawing {
      margin: 0 auto;
      padding: 0.75pt;
      border: 0.75pt solid ${RULE_COLOR};
    }

    .sign-off {
      page-break-before: always;
    }
    .sign-off h1 {
      padding-top: 0;
      margin-bottom: 6pt;
      font-size: 19pt;
    }
    .clamped .value,
    .open-task {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
    }
    .open-task {
      -webkit-line-clamp: 1;
    }
    .signature-box {
      margin-top: 24pt;
      padding: 18pt 20pt;
      border: 0.75pt solid ${RULE_COLOR};
      border-radius: 10pt;
    }
    .signature {
      display: flex;
      align-items: flex-end;
      min-height: 110pt;
      padding: 10pt 12pt;
      border-bottom: 0.75pt solid ${onSurface};
    }
    .sign-off .field {
      flex: 1;
      max-width: none;
    }
    .clamped .field:first-child {
      flex: 2;
    }
    .signature-box .field:nth-child(2) {
      flex: 1.25;
    }
  </style>`;
}
