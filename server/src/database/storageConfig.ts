/** Where the imported data is stored. */
export interface StorageConfig {
  databaseUrl: string;
  dataDirectory: string;
}
