// Prints the tasks that the import preview would select, one a line. Warnings go to standard error.
// Usage: npx tsx dev/scripts/print-checklist.ts FILE
import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { parseChecklist } from '@/lib/checklist/parse-checklist';
import { listPreviewNotices } from '@/lib/checklist/preview-notices';
import { createPreviewRows } from '@/lib/checklist/preview-rows';
import { assertChecklistSize, decodeChecklistFile } from '@/lib/checklist/read-checklist';
import { getUserMessage } from '@/lib/errors/user-facing-error';

function printChecklist(filePath: string): void {
  assertChecklistSize(statSync(filePath).size);
  const checklist = parseChecklist(decodeChecklistFile(basename(filePath), readFileSync(filePath)));
  const rows = createPreviewRows(checklist.rows);
  for (const { title, message } of listPreviewNotices(rows, checklist.table))
    console.error(`${title}. ${message}`);
  for (const row of rows) if (row.isSelected) console.log(row.text);
}

const [filePath] = process.argv.slice(2);
try {
  if (filePath === undefined) throw new Error('missing FILE; usage: print-checklist.ts FILE');
  printChecklist(filePath);
} catch (error) {
  console.error(getUserMessage(error, String(error)));
  process.exitCode = 1;
}
