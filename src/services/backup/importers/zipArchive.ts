import { sumBy } from 'es-toolkit';
import { type UnzipFileFilter, type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';

import { ImportError } from '../importError';
import type { ImportContext } from '../importedFile';

/** How much is unzipped between two chances to yield to the UI. */
const BATCH_BYTE_COUNT = 256 * 1024;

export function isZip(bytes: Uint8Array): boolean {
  const [first, second, third = Infinity] = bytes;
  // "PK", then a control character.
  return first === 0x50 && second === 0x4b && third <= 0x07;
}

function unzip(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new ImportError({ type: 'damagedZip' }, String(error));
  }
}

function listMembers(bytes: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzip(bytes, (member) => {
    members.push(member);
    return false;
  });
  return members;
}

/**
 * Returns the members whose path matches `pathPattern`, by path. The sizes in the zip's directory
 * are checked first, and no member is unzipped beyond its stated size.
 */
export async function readZipMembers(
  bytes: Uint8Array,
  pathPattern: RegExp,
  context: ImportContext,
): Promise<Map<string, Uint8Array>> {
  const members = listMembers(bytes);
  if (sumBy(members, (member) => member.originalSize) > context.limits.byteCount) {
    throw new ImportError({ type: 'unzippedTooLarge' });
  }

  const contents = new Map<string, Uint8Array>();
  const matchingMembers = members.filter((member) => pathPattern.test(member.name));
  const batchPaths = new Set<string>();
  let batchByteCount = 0;
  for (const member of matchingMembers) {
    batchPaths.add(member.name);
    batchByteCount += member.originalSize;
    if (batchByteCount < BATCH_BYTE_COUNT && member !== matchingMembers.at(-1)) continue;

    const batch = unzip(bytes, ({ name }) => batchPaths.has(name));
    for (const [path, content] of Object.entries(batch)) contents.set(path, content);
    batchPaths.clear();
    batchByteCount = 0;
    await context.yieldToUi();
  }
  return contents;
}
