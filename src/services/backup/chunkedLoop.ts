import { chunk } from 'es-toolkit';

/** The records handled between two chances to yield to the UI. */
export const CHUNK_SIZE = 1000;

/** Calls `visit` for each of `items`, awaiting `yieldToUi` after every chunk. */
export async function visitInChunks<Item>(
  items: readonly Item[],
  yieldToUi: () => Promise<void>,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const chunkItems of chunk(items, CHUNK_SIZE)) {
    for (const item of chunkItems) visit(item, index++);
    await yieldToUi();
  }
}
