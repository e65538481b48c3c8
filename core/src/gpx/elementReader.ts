import {
  EXTENSION_NAMES,
  FIELD_NAMES,
  formatElement,
  parseElements,
  type ElementFields,
} from './elementFields';
import { GpxError } from './gpxError';
import { readPlainPoints } from './plainPoint';
import { isBlockTagName } from './plainText';
import { createTagScanner, type TagHandler } from './tagScanner';

/** Room for the longest note with every character escaped. Further text is not parsed. */
const MAX_FIELD_XML_LENGTH = 100_000;

/** `header` is the root's start tag, which is reported first. `shapePoint` is Garmin's `rpt`. */
type ElementKind =
  'header' | 'file' | 'metadata' | 'waypoint' | 'line' | 'segment' | 'point' | 'shapePoint';

const CHILD_KINDS: Partial<Record<ElementKind, Map<string, ElementKind>>> = {
  file: new Map([
    ['metadata', 'metadata'],
    ['wpt', 'waypoint'],
    ['rte', 'line'],
    ['trk', 'line'],
  ]),
  line: new Map([
    ['trkseg', 'segment'],
    ['trkpt', 'point'],
    ['rtept', 'point'],
  ]),
  segment: new Map([
    ['trkpt', 'point'],
    ['rtept', 'point'],
  ]),
};

const FIELD_NAME_SET = new Set<string>(FIELD_NAMES);
const EXTENSION_NAME_SET = new Set<string>(EXTENSION_NAMES);

export interface GpxElement {
  kind: ElementKind;
  fields: ElementFields;
}

interface OpenElement {
  kind: ElementKind;
  attributesXml: string;
  fields: { name: string; xml: string }[];
}

/** Cuts out the elements and fields that an import uses, and skips every other subtree. */
function createElementCutter(
  onElement: (kind: ElementKind, xml: string) => void,
  onPlainPoint: (fields: ElementFields) => void,
): TagHandler {
  const ancestors: OpenElement[] = [];
  let element: OpenElement | undefined;
  let field: OpenElement['fields'][number] | undefined;
  /** Number of open tags inside `element` that belong to a field or a skipped subtree. */
  let innerDepth = 0;

  function openField({ fields }: OpenElement, name: string): void {
    if (!FIELD_NAME_SET.has(name) || fields.some((other) => other.name === name)) return;
    field = { name, xml: '' };
    fields.push(field);
  }

  function appendToField(xml: string): void {
    if (field && field.xml.length < MAX_FIELD_XML_LENGTH) field.xml += xml;
  }

  return {
    onElementOpened(name, attributesXml) {
      if (!element && name !== 'gpx') throw new GpxError('notGpx', `<${name}>`);
      const kind = element ? CHILD_KINDS[element.kind]?.get(name) : 'file';
      if (kind && innerDepth === 0) {
        if (element) ancestors.push(element);
        else onElement('header', formatElement(attributesXml, ''));
        element = { kind, attributesXml, fields: [] };
      } else if (element && (++innerDepth === 1 || EXTENSION_NAME_SET.has(name))) {
        openField(element, name);
      } else if (name === 'rpt' && element?.kind === 'point') {
        onElement('shapePoint', formatElement(attributesXml, ''));
      } else if (field && isBlockTagName(name)) {
        appendToField('\n');
      }
    },
    onElementClosed() {
      if (innerDepth > 0) {
        if (--innerDepth === 0) field = undefined;
      } else if (element) {
        const fieldsXml = element.fields.map(({ name, xml }) => `<${name}>${xml}</${name}>`);
        onElement(element.kind, formatElement(element.attributesXml, fieldsXml.join('')));
        element = ancestors.pop();
      }
    },
    onText: appendToField,
    consumeElements(text, offset) {
      const canHoldPoints = element?.kind === 'segment' || element?.kind === 'line';
      return canHoldPoints && innerDepth === 0
        ? readPlainPoints(text, offset, onPlainPoint)
        : offset;
    },
  };
}

/** Reads GPX text piece by piece. An element is returned when it closes, so after its children. */
export function createElementReader() {
  const elements: GpxElement[] = [];
  const unparsed: { element: GpxElement; xml: string }[] = [];
  const scanner = createTagScanner(
    createElementCutter(
      (kind, xml) => {
        const element = { kind, fields: {} };
        elements.push(element);
        if (kind !== 'segment') unparsed.push({ element, xml });
      },
      (fields) => elements.push({ kind: 'point', fields }),
    ),
  );

  return {
    checkComplete: () => scanner.checkComplete(),
    readPiece(text: string): GpxElement[] {
      scanner.scanPiece(text);
      const parsedFields = parseElements(unparsed.map(({ xml }) => xml));
      unparsed.splice(0).forEach(({ element }, index) => (element.fields = parsedFields[index]));
      return elements.splice(0);
    },
  };
}
