import {
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { FileWriter } from '@/lib/services/file-storage';

const BUFFER_BYTES = 64 * 1024;

interface Serializable {
  sizeInBytes(): number;
  copyBytesInto(buffer: Uint8Array, offset: number): number;
}

type Chunk = string | Uint8Array | Serializable;

/**
 * Writes `pdf` one object at a time, where `PDFDocument.save` would hold the whole file in memory.
 * `resolveObject` returns what to write for each object, so a large one need exist only while it is written.
 */
export async function streamPdf(
  pdf: PDFDocument,
  writer: FileWriter,
  resolveObject: (ref: PDFRef, object: PDFObject) => Promise<PDFObject>,
): Promise<void> {
  await pdf.flush();
  const { context } = pdf;
  const output = createBufferedOutput(writer);
  const crossReferences = PDFCrossRefSection.create();

  await output.write([context.header, '\n']);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    crossReferences.addEntry(ref, output.getOffset());
    const chunks = listChunks(await resolveObject(ref, object));
    await output.write([`${ref.objectNumber} ${ref.generationNumber} obj\n`, ...chunks, '\nendobj\n']);
  }

  const { Root, Info, ID } = context.trailerInfo;
  const trailerDict = PDFTrailerDict.of(
    context.obj({ Size: context.largestObjectNumber + 1, Root, Info, ID }),
  );
  const trailer = PDFTrailer.forLastCrossRefSectionOffset(output.getOffset());
  await output.write([crossReferences, trailerDict, '\n', trailer, '\n']);
  await output.flush();
}

/** `PDFStream.copyBytesInto` copies byte by byte, which takes seconds for a job's photos without a JIT. */
function listChunks(object: PDFObject): Chunk[] {
  if (!(object instanceof PDFStream)) return [object];
  object.updateDict();
  return [object.dict, '\nstream\n', object.getContents(), '\nendstream'];
}

function serializeChunk(chunk: Chunk): Uint8Array {
  if (typeof chunk === 'string') return typedArrayFor(chunk);
  if (!('copyBytesInto' in chunk)) return chunk;
  const bytes = new Uint8Array(chunk.sizeInBytes());
  chunk.copyBytesInto(bytes, 0);
  return bytes;
}

/** Joins small chunks, because each write is a native call. A large chunk is written without a copy. */
function createBufferedOutput(writer: FileWriter): {
  write(chunks: readonly Chunk[]): Promise<void>;
  flush(): Promise<void>;
  getOffset(): number;
} {
  const buffer = new Uint8Array(BUFFER_BYTES);
  let bufferedByteCount = 0;
  let offset = 0;

  async function flush(): Promise<void> {
    await writer.write(buffer.slice(0, bufferedByteCount));
    bufferedByteCount = 0;
  }

  async function write(chunks: readonly Chunk[]): Promise<void> {
    for (const bytes of chunks.map(serializeChunk)) {
      offset += bytes.length;
      if (bufferedByteCount + bytes.length > BUFFER_BYTES) await flush();
      if (bytes.length > BUFFER_BYTES) {
        await writer.write(bytes);
      } else {
        buffer.set(bytes, bufferedByteCount);
        bufferedByteCount += bytes.length;
      }
    }
  }

  return { write, flush, getOffset: () => offset };
}
