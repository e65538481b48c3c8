/** Values that react-native-dotenv inlines at build time. */
declare module '@env' {
  export const SERVER_URL: string;
  export const SUPPORT_EMAIL: string;
}
