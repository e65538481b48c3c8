import { decodeHTMLStrict } from 'entities/decode';

const BLOCK_TAG_NAMES =
  'article|aside|blockquote|br|caption|d[dlt]|div|figcaption|figure|footer|h[1-6r]|header|li|[ou]l|p|pre|section|table|tr';
const INLINE_TAG_NAMES =
  'a|abbr|b|big|body|center|cite|code|del|em|font|head|html|i|iframe|img|ins|mark|meta|o:p|small|span|strike|strong|su[bp]|t(?:body|foot|head)|u';

/** Only known names count as tags, so that `<Start>` and `A <-> B` stay text. */
function createTagSource(tagNames: string): string {
  return String.raw`</?(?:${tagNames})(?:\s+[\w-]+\s*=[^<>]*|\s*/?)>`;
}

const HIDDEN_CONTENT_PATTERN = /<(script|style)\b[^<>]*>[^<]*<\/\1>|<!--[^<]*-->/gi;
const BLOCK_TAGS_PATTERN = new RegExp(`(?:${createTagSource(BLOCK_TAG_NAMES)}\\s*)+`, 'gi');
const CELL_TAGS_PATTERN = new RegExp(`(?:${createTagSource('t[dh]')}\\s*)+`, 'gi');
const INLINE_TAG_PATTERN = new RegExp(createTagSource(INLINE_TAG_NAMES), 'gi');

const BLOCK_TAG_NAME_PATTERN = new RegExp(`^(?:${BLOCK_TAG_NAMES})$`, 'i');

export const isBlockTagName = (name: string) => BLOCK_TAG_NAME_PATTERN.test(name);

/** Converts the HTML that tour portals write into names and descriptions. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(INLINE_TAG_PATTERN, '')
    .replace(CELL_TAGS_PATTERN, ' ')
    .replace(BLOCK_TAGS_PATTERN, '\n');
  return decodeHTMLStrict(text);
}
