import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { filetypeextension } from 'magic-bytes.js';

import { MAX_CHECKLIST_BYTES } from '@/constants/limits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatBytes } from '@/lib/format/format-bytes';
import type { Services } from '@/lib/services/services';
import { normalizeTaskText } from '@/lib/tasks/task-text';

import type { ChecklistSource } from './checklist';

const TOO_LARGE_MESSAGE =
  `A checklist can be up to ${formatBytes(MAX_CHECKLIST_BYTES)} of text or CSV, and this one is larger. ` +
  'Split it, or keep only the tasks.';
const SAVE_AS_CSV = 'Save or export it as “CSV UTF-8”, or copy the rows and use Paste text.';
const COPY_THE_LIST = 'Open it, copy the list and use Paste text.';

/** Office formats share their signatures (ZIP, or OLE for the older ones), so the extension names the format. */
const DOCUMENT_FORMATS = [
  { extensions: ['xlsx', 'xlsm', 'xls'], message: `That’s an Excel spreadsheet. ${SAVE_AS_CSV}` },
  { extensions: ['ods', 'numbers'], message: `That’s a spreadsheet. ${SAVE_AS_CSV}` },
  {
    extensions: ['docx', 'doc', 'rtf', 'odt', 'pages'],
    message: `That’s a Word or rich text file. ${COPY_THE_LIST}`,
  },
  { extensions: ['pdf'], message: `That’s a PDF. ${COPY_THE_LIST}` },
];

/** The other signatures that the library knows are short enough to begin a task, such as `BM` or `G`. */
const TEXT_LIKE_SIGNATURES = ['pdf', 'rtf'];
const SIGNATURE_BYTE_COUNT = 16;

/** Resolves to undefined when the user cancels. A refusal is a UserFacingError. */
export async function pickChecklistFile({
  documentPicker,
  files,
}: Pick<Services, 'documentPicker' | 'files'>): Promise<ChecklistSource | undefined> {
  // Android's providers label CSV and Markdown inconsistently, so any file can be picked.
  const file = await documentPicker.pickFile(['*/*']);
  if (!file) return undefined;
  try {
    assertChecklistSize((await files.getFileSize(file.uri)) ?? 0);
    return decodeChecklistFile(file.name, await files.readBytes(file.uri));
  } finally {
    await ignoreFailure(files.deleteFile(file.uri));
  }
}

export function assertChecklistSize(byteCount: number): void {
  if (byteCount <= MAX_CHECKLIST_BYTES) return;
  throw new UserFacingError(
    `byteCount ${byteCount} exceeds MAX_CHECKLIST_BYTES (${MAX_CHECKLIST_BYTES})`,
    TOO_LARGE_MESSAGE,
  );
}

/** Undefined for text that can be previewed. */
export function getPastedTextError(text: string): string | undefined {
  if (text.length > MAX_CHECKLIST_BYTES) return TOO_LARGE_MESSAGE;
  return normalizeTaskText(text) === '' ? 'Paste or type at least one task.' : undefined;
}

/** Throws a UserFacingError for a file that is empty or is not text. */
export function decodeChecklistFile(fileName: string, bytes: Uint8Array): ChecklistSource {
  const text = legacyHookDecode(bytes);
  const signature = filetypeextension(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).find((extension) =>
    TEXT_LIKE_SIGNATURES.includes(extension),
  );
  if (signature !== undefined || text.includes('\0')) {
    const extension = signature ?? fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
    const format = DOCUMENT_FORMATS.find(({ extensions }) => extensions.includes(extension));
    throw new UserFacingError(
      `file ${fileName} is not text`,
      format?.message ?? `That file isn’t plain text: it holds binary data. ${SAVE_AS_CSV}`,
    );
  }
  if (normalizeTaskText(text) === '')
    throw new UserFacingError(`file ${fileName} is blank`, 'That file is empty.');
  return { text, fileName };
}
