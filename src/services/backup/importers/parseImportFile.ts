import { createUiYielder } from '../../core/yieldToUi';
import { checkByteCount } from '../fileLimits';
import { ImportError } from '../importError';
import type { ImportContext, ImportedFile, ImportOptions } from '../importedFile';
import { addArchivePauses } from './archivePause';
import { decodeText } from './decodeText';
import { importExportFile } from './exportFileImporter';
import { importHabitKit } from './habitKitImporter';
import { importLoop } from './loopImporter';
import { importTable } from './tableImporter';
import { isZip } from './zipArchive';

/** How much of a text decides its format. */
const START_LENGTH = 1000;

/** Also matches JSON below a comment or a code fence, so that the error names JSON as the cause. */
const JSON_START_PATTERN = /^((\/\/|```).*\s+)?(\{|\[\s*[[{\]"\d])/;

function parseJson(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch (error) {
    throw new ImportError({ type: 'malformedJson' }, String(error));
  }
}

function importJson(json: object, context: ImportContext): Promise<ImportedFile> {
  // Newer HabitKit files have a formatVersion too.
  if ('completions' in json) return importHabitKit(json, context);
  if ('formatVersion' in json) return importExportFile(json, context);
  if ('habits' in json && 'entries' in json) {
    throw new ImportError({ type: 'missingField', field: 'formatVersion' });
  }
  throw new ImportError({ type: 'unknownJson' });
}

async function importByContent(bytes: Uint8Array, context: ImportContext): Promise<ImportedFile> {
  if (isZip(bytes)) return importLoop(bytes, context);
  const text = decodeText(bytes);
  const start = text.trimStart().slice(0, START_LENGTH);
  if (start === '') throw new ImportError({ type: 'emptyFile' });
  return JSON_START_PATTERN.test(start)
    ? importJson(parseJson(text), context)
    : importTable(text, context);
}

/** Reads any importable file, recognised by its content. Throws `ImportError` for a bad one. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportedFile> {
  checkByteCount(bytes.length, options.limits);
  const context = { ...options, yieldToUi: createUiYielder() };
  return addArchivePauses(await importByContent(bytes, context), context);
}
