import { createFakeKeyValueStorage, type FakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';

/**
 * Runs `operation` on copies of `initialStorage`, killed before its first write, before its second,
 * and so on. Returns what the next launch finds after each kill, and last after no kill.
 */
export async function killAtEveryWrite(
  initialStorage: FakeKeyValueStorage,
  operation: (storage: FakeKeyValueStorage, kill: Promise<void>) => Promise<unknown>,
): Promise<FakeKeyValueStorage[]> {
  const storages: FakeKeyValueStorage[] = [];
  for (let isFinished = false; !isFinished;) {
    const storage = createFakeKeyValueStorage(initialStorage.entries);
    const kill = storage.killAfterWrites(storages.length);
    isFinished = await Promise.race([
      kill.then(() => false),
      operation(storage, kill).then(() => true),
    ]);
    storages.push(storage.reopenStorage());
  }
  return storages;
}
