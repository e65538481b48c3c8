import { readFileSync } from 'node:fs';
import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import specification from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';

function readNativeVersion(fileName: string, pattern: RegExp) {
  const url = new URL(
    `../../node_modules/@maplibre/maplibre-react-native/${fileName}`,
    import.meta.url,
  );
  return readFileSync(url, 'utf8').match(pattern)[1];
}

const NATIVE_VERSIONS = {
  android: readNativeVersion('android/gradle.properties', /nativeVersion=([\d.]+)/),
  ios: readNativeVersion('MapLibreReactNative.podspec', /NATIVE_VERSION \|\|= "([\d.]+)"/),
};

/** The specification gives a first version for each platform, or else a link to an open issue. */
function isSupported(definition, capability = 'basic functionality') {
  return Object.entries(NATIVE_VERSIONS).every(([platform, version]) => {
    const firstVersion = definition?.['sdk-support'][capability]?.[platform] ?? '';
    return (
      /^\d/.test(firstVersion) && firstVersion.localeCompare(version, 'en', { numeric: true }) <= 0
    );
  });
}

function listOperators(value): string[] {
  if (!Array.isArray(value)) return [];
  const nestedOperators = value.flatMap(listOperators);
  return value[0] in specification.expression_name.values
    ? [value[0], ...nestedOperators]
    : nestedOperators;
}

function findUnsupportedOperators(value) {
  return listOperators(value).filter(
    (operator) => !isSupported(specification.expression_name.values[operator]),
  );
}

function findUnsupportedProperties(layer, group) {
  return Object.entries(layer[group] ?? {}).flatMap(([name, value]) => {
    const isDataDriven = listOperators(value).some(
      (operator) => operator === 'get' || operator === 'has',
    );
    const definition = specification[`${group}_${layer.type}`][name];
    return isSupported(definition, isDataDriven ? 'data-driven styling' : undefined)
      ? findUnsupportedOperators(value)
      : [name];
  });
}

/** Returns what `layers` use that the app's MapLibre Native lacks on Android or iOS. */
export function findUnsupportedFeatures(layers: Partial<LayerSpecification>[]): string[] {
  return layers.flatMap((layer) =>
    [
      ...(isSupported(specification.layer.type.values[layer.type]) ? [] : [layer.type]),
      ...findUnsupportedOperators(layer.filter),
      ...findUnsupportedProperties(layer, 'layout'),
      ...findUnsupportedProperties(layer, 'paint'),
    ].map((feature) => `${layer.id}: ${feature}`),
  );
}
