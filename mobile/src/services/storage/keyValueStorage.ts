/** String storage. On Android a value above 1 MB can be written but fails on read. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  getAllKeys: () => Promise<string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  setMany: (valueByKey: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}
