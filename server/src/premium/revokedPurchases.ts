import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorCode } from '../errors/getErrorCode';

/** Reads the purchase ids that the operator has listed, one on each line. */
export async function readRevokedPurchaseIds(dataDirectory: string): Promise<string[]> {
  try {
    const text = await readFile(join(dataDirectory, 'revoked-purchases.txt'), 'utf8');
    return text.match(/[\w.-]+/g) ?? [];
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return [];
    throw error;
  }
}
