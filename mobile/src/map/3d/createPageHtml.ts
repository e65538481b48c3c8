import page from '../../../webview/dist/page.json';

const PAGE_STYLE =
  'html, body { height: 100%; margin: 0; -webkit-user-select: none; user-select: none; -webkit-touch-callout: none } canvas { outline: none }';

/** Returns the 3D page. It holds no user data, runs only its own script and reaches only `serverUrl`. */
export function createPageHtml(serverUrl: string): string {
  const policy = [
    "default-src 'none'",
    `script-src '${page.scriptHash}'`,
    "style-src 'unsafe-inline'",
    `connect-src ${encodeURI(serverUrl)}/`,
    // MapLibre starts its workers and decodes fetched images through object URLs.
    'worker-src blob:',
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${page.stylesheet}${PAGE_STYLE}</style>
<body><script>${page.script}</script></body>`;
}
