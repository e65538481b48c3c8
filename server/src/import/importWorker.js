import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader, so its entry point is JavaScript.
register();

export default async function callFunction({ moduleUrl, name, parameters }) {
  return (await import(moduleUrl))[name](...parameters);
}
