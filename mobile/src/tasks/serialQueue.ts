interface SerialQueue {
  /** Starts `operation` once all earlier operations with the same `key` have settled. */
  enqueue: <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  const tailByKey = new Map<string, Promise<void>>();
  return {
    enqueue(key, operation) {
      const result = (tailByKey.get(key) ?? Promise.resolve()).then(operation);
      const releaseKey = () => {
        if (tailByKey.get(key) === tail) tailByKey.delete(key);
      };
      const tail = result.then(releaseKey, releaseKey);
      tailByKey.set(key, tail);
      return result;
    },
  };
}
