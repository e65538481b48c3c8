import { SERVER_URL, SUPPORT_EMAIL } from '@env';
import type { BuildConfig } from '../services';

export const phoneBuildConfig: BuildConfig = {
  serverUrl: SERVER_URL.replace(/\/+$/, ''),
  supportEmail: SUPPORT_EMAIL,
};
