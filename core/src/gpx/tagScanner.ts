import { GpxError } from './gpxError';

const MAX_DEPTH = 64;
const MAX_TAG_LENGTH = 65_536;

const TAG_PATTERN =
  /<(\/?)([^\s<>/!?="']+)(?=[\s/>])(?:\s*[^\s<>/="']+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*(\/?)>/y;
const DOCTYPE_PATTERN = /<!DOCTYPE[^[>]*([[>])/y;

/** HTML in a description leaves these unclosed. */
const VOID_ELEMENT_NAMES = new Set(['br', 'hr', 'img']);

const CDATA = { opener: '<![CDATA[', terminator: ']]>' };
const SECTIONS = [CDATA, { opener: '<!--', terminator: '-->' }, { opener: '<?', terminator: '?>' }];

export interface TagHandler {
  /** `name` has no namespace prefix. `attributes` is the XML between the name and the tag's end. */
  onElementOpened: (name: string, attributes: string) => void;
  onElementClosed: () => void;
  /** Receives character data as XML: entities are unresolved, and CDATA keeps its delimiters. */
  onText: (xml: string) => void;
  /** Lets the handler consume complete elements at `offset`. Returns the offset after them. */
  consumeElements: (text: string, offset: number) => number;
}

/**
 * Finds the element boundaries of XML that arrives in pieces, and checks its nesting. It lets
 * fast-xml-parser, which has no streaming mode, read a large file in short slices.
 */
export function createTagScanner(handler: TagHandler) {
  const openNames: string[] = [];
  let hasRoot = false;
  let openSection: typeof CDATA | undefined;
  let buffer = '';

  function openElement(name: string, attributes: string): void {
    if (openNames.length === 0 && hasRoot) throw new GpxError('malformed', `<${name}>`);
    if (openNames.length === MAX_DEPTH) throw new GpxError('tooDeep', String(MAX_DEPTH + 1));
    hasRoot = true;
    openNames.push(name);
    handler.onElementOpened(name.slice(name.indexOf(':') + 1), attributes);
  }

  function closeElement(name: string): void {
    if (openNames.pop() !== name) throw new GpxError('malformed', `</${name}>`);
    handler.onElementClosed();
  }

  function scanText(offset: number): number {
    const tagOffset = buffer.indexOf('<', offset);
    const text = buffer.slice(offset, tagOffset === -1 ? undefined : tagOffset);
    if (!hasRoot && text.trim() !== '') throw new GpxError('notGpx');
    handler.onText(text);
    return offset + text.length;
  }

  function scanSection({ opener, terminator }: typeof CDATA, offset: number): number {
    const terminatorOffset = buffer.indexOf(terminator, offset);
    const isComplete = terminatorOffset !== -1;
    const end = isComplete ? terminatorOffset : Math.max(offset, buffer.length - terminator.length);
    if (openSection === CDATA) handler.onText(opener + buffer.slice(offset, end) + terminator);
    if (!isComplete) return end;
    openSection = undefined;
    return end + terminator.length;
  }

  function scanDeclaration(offset: number): number {
    openSection = SECTIONS.find(({ opener }) => buffer.startsWith(opener, offset));
    if (openSection) return offset + openSection.opener.length;
    DOCTYPE_PATTERN.lastIndex = offset;
    const doctype = DOCTYPE_PATTERN.exec(buffer);
    if (doctype?.[1] === '[') throw new GpxError('entityDeclaration');
    if (doctype) return DOCTYPE_PATTERN.lastIndex;
    const canBeIncomplete =
      buffer.length - offset <= MAX_TAG_LENGTH && !buffer.includes('<', offset + 1);
    if (canBeIncomplete) return offset;
    throw new GpxError(hasRoot ? 'malformed' : 'notGpx', buffer.slice(offset));
  }

  function scanTag(offset: number): number {
    TAG_PATTERN.lastIndex = offset;
    const match = TAG_PATTERN.exec(buffer);
    if (!match) return scanDeclaration(offset);
    const tag = match[0];
    const name = match[2];
    const isEndTag = match[1] !== '';
    const isEmptyElement = match[3] !== '';
    const endsElement = VOID_ELEMENT_NAMES.has(name) ? !isEndTag : isEndTag || isEmptyElement;
    if (!isEndTag) openElement(name, tag.slice(1 + name.length, isEmptyElement ? -2 : -1));
    if (endsElement) closeElement(name);
    return offset + tag.length;
  }

  /** Returns `offset` itself when the token there needs more input. */
  function scanToken(offset: number): number {
    if (openSection) return scanSection(openSection, offset);
    if (buffer[offset] !== '<') return scanText(offset);
    const consumedOffset = handler.consumeElements(buffer, offset);
    return consumedOffset > offset ? consumedOffset : scanTag(offset);
  }

  return {
    scanPiece(text: string): void {
      buffer += text;
      let offset = 0;
      while (offset < buffer.length) {
        const nextOffset = scanToken(offset);
        if (nextOffset === offset) break;
        offset = nextOffset;
      }
      buffer = buffer.slice(offset);
    },
    checkComplete(): void {
      if (!hasRoot) throw new GpxError('notGpx');
      if (openNames.length > 0) throw new GpxError('truncated');
    },
  };
}
