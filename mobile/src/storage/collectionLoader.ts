import { createSerialQueue } from '../tasks/serialQueue';
import type { DocumentKey } from './documentKey';
import type { DocumentStorage } from './documentStorage';

interface LoadedValues<Value> {
  /** The values that no earlier call has returned. */
  values: Value[];
  corruptNames: string[];
}

/**
 * Returns a function that reads the documents under `prefix`. Once it has succeeded, it reads only
 * those that were corrupt, since a read can fail temporarily.
 */
export function createCollectionLoader<Value>(
  storage: DocumentStorage,
  prefix: string,
  schema: DocumentKey<Value>['schema'],
): () => Promise<LoadedValues<Value>> {
  const { enqueue } = createSerialQueue();
  let unreadNames: string[] | undefined;

  async function readAllValues(): Promise<LoadedValues<Value>> {
    const { documents, corruptNames } = await storage.readAll(prefix, schema);
    return { values: documents.map(({ value }) => value), corruptNames };
  }

  async function readValues(names: string[]): Promise<LoadedValues<Value>> {
    const loaded: LoadedValues<Value> = { values: [], corruptNames: [] };
    for (const name of names) {
      const result = await storage.readDocument({ name, schema });
      if (result.status === 'found') loaded.values.push(result.value);
      if (result.status === 'corrupt') loaded.corruptNames.push(name);
    }
    return loaded;
  }

  return () =>
    enqueue(prefix, async () => {
      const loaded = await (unreadNames ? readValues(unreadNames) : readAllValues());
      unreadNames = loaded.corruptNames;
      return loaded;
    });
}
