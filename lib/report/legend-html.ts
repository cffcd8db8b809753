import { PAGE_COLOR } from '@/constants/theme';
import { formatInteger } from '@/lib/format/format-count';
import { DEVICE_SYMBOLS, SYMBOL_SIZE, SYMBOL_STROKE_WIDTH } from '@/lib/markup/device-symbols';
import { getTextColorOnPage } from '@/lib/markup/ink-colors';
import type { InkColor } from '@/lib/storage/schemas/markup';

import { html, renderUserText, type Html, type HtmlContent } from './html';
import { renderTable, type Column } from './html-parts';
import type { DeviceTypeRow, LocationRow, MarkupLegend } from './markup-legend';

const LOCATION_COLUMNS = [
  { field: 'workItemName', title: 'Work item', width: 130 },
  { field: 'note', title: 'Note' },
  { field: 'photoNumbers', title: 'Photo numbers', width: 80 },
] as const;
const LABEL_COLUMN_WIDTH_PT = 64;
const SYMBOL_COLUMN: Column = { title: '', width: 12 };
const DEVICE_TYPE_COLUMNS: Column[] = [
  SYMBOL_COLUMN,
  { title: 'Type', width: 110 },
  { title: 'Count', width: 64 },
  { title: 'Labels' },
];
const CABLE_RUN_COLUMNS: Column[] = [
  SYMBOL_COLUMN,
  { title: 'Run', width: 44 },
  { title: 'Route' },
  { title: 'Length', width: 112, isRightAligned: true },
];
const EMPTY_CELL = html`<span class="muted">–</span>`;

export function renderLegend(legend: MarkupLegend): HtmlContent {
  return [
    renderLocationTable('Pins', 'Pin', legend.pins),
    renderTable('Devices', DEVICE_TYPE_COLUMNS, legend.deviceTypes.map(listDeviceTypeCells)),
    renderTable('Cable runs', CABLE_RUN_COLUMNS, listCableRunRows(legend)),
    renderLocationTable('Device photos and notes', 'Device', legend.devices),
  ];
}

/** Leaves out a column that is empty in every row. */
function renderLocationTable(heading: string, labelTitle: string, rows: readonly LocationRow[]): HtmlContent {
  const columns = LOCATION_COLUMNS.filter(({ field }) => rows.some((row) => row[field] !== ''));
  return renderTable(
    heading,
    [{ title: labelTitle, width: LABEL_COLUMN_WIDTH_PT }, ...columns],
    rows.map((row) => [
      html`<b style="color:${getTextColorOnPage(row.color)}">${renderUserText(row.label)}</b>`,
      ...columns.map(({ field }) => renderOptionalText(row[field])),
    ]),
  );
}

function listDeviceTypeCells({ deviceType, color, name, count, labels }: DeviceTypeRow): HtmlContent[] {
  const { bodyPath, detailPath = '', solidPath = '' } = DEVICE_SYMBOLS[deviceType];
  const paths = html`<path d="${bodyPath}" fill="${PAGE_COLOR}" /><path d="${detailPath}" />
    <path d="${solidPath}" fill="${color}" stroke="none" />`;
  return [renderSymbol(color, paths), name, formatInteger(count), renderUserText(labels)];
}

function listCableRunRows({ cableRuns, totalLength }: MarkupLegend): HtmlContent[][] {
  const rows: HtmlContent[][] = cableRuns.map(({ color, route, length }, index) => [
    renderSymbol(color, html`<path d="M2 18H12V6H22" />`),
    index + 1,
    renderOptionalText(route),
    length ?? html`<span class="muted">Not measured</span>`,
  ]);
  if (rows.length === 0 || totalLength === undefined) return rows;
  return [...rows, ['', html`<b>Total</b>`, 'Measured on the plan', html`<b>${totalLength}</b>`]];
}

function renderOptionalText(text: string): Html {
  return text === '' ? EMPTY_CELL : renderUserText(text);
}

function renderSymbol(color: InkColor, paths: Html): Html {
  return html`<svg
    class="icon"
    viewBox="0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}"
    fill="none"
    stroke="${color}"
    stroke-width="${SYMBOL_STROKE_WIDTH}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${paths}
  </svg>`;
}
