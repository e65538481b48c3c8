import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

/** The fields that Forcella writes inside `extensions`. */
export const EXTENSION_NAMES = ['momentOfTrack', 'hasMeasuredTimes'] as const;

export const FIELD_NAMES = [
  'ele',
  'time',
  'name',
  'cmt',
  'desc',
  'sym',
  'type',
  ...EXTENSION_NAMES,
] as const;

/** The attributes of a GPX element and the text of its children. */
export type ElementFields = Partial<
  Record<'lat' | 'lon' | 'creator' | (typeof FIELD_NAMES)[number], string>
>;

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'lat' && name !== 'lon' && name !== 'creator',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  jPath: false,
  isArray: (name) => name === 'element',
});

/** An element with no fields is parsed as an empty string. */
const parsedElementsSchema = z.object({
  element: z.array(z.record(z.string(), z.string()).or(z.literal('').transform(() => ({})))),
});

export function formatElement(attributesXml: string, fieldsXml: string): string {
  return `<element${attributesXml}>${fieldsXml}</element>`;
}

/** Parses results of `formatElement` in one call, since each call sets up a new parser. */
export function parseElements(elementXmls: readonly string[]): ElementFields[] {
  if (elementXmls.length === 0) return [];
  return parsedElementsSchema.parse(parser.parse(elementXmls.join(''))).element;
}
