import { getErrorCode } from '../errors/getErrorCode';

/** Socket errors, and the SQLSTATE classes for connections, resources and operator intervention. */
const UNAVAILABLE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57)/;
/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout)/;

/** Whether `error` is a temporary database failure, after which a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    UNAVAILABLE_CODE.test(getErrorCode(error) ?? '') || UNAVAILABLE_MESSAGE.test(error.message)
  );
}
