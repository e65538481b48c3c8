import { screen } from '@testing-library/react-native/pure';
import { StyleSheet } from 'react-native';

export const VIEW_SIZE = { width: 390, height: 400 };
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

const measuredViews = new WeakSet();

const isNativeView = ({ type }) => typeof type === 'string';
const normalizeSpaces = (text) => text.replace(/[\u00a0\u202f]/g, ' ');
const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
export const getRole = ({ props }) => props.role ?? props.accessibilityRole;
export const isControl = (view) => CONTROL_ROLES.includes(getRole(view));

const isHidden = ({ props }) =>
  props['aria-hidden'] || StyleSheet.flatten(props.style)?.display === 'none';

/** Includes the views that a screen, sheet or dialog covers. */
export const listNativeViews = () => screen.UNSAFE_root.findAll(isNativeView);

export function listVisibleViews(view = screen.UNSAFE_root, views = []) {
  if (typeof view === 'string' || (isNativeView(view) && isHidden(view))) return views;
  if (isNativeView(view)) views.push(view);
  if (view.type !== 'Text') for (const child of view.children) listVisibleViews(child, views);
  return views;
}

const joinStrings = (view) =>
  typeof view === 'string' ? view : view.children.map(joinStrings).join('');

export function listTexts(view) {
  return listVisibleViews(view)
    .filter(({ type }) => type === 'Text')
    .map((text) => normalizeSpaces(joinStrings(text)));
}

/** Returns what a screen reader says for `view`. */
export function getName(view) {
  if (isNativeView(view)) {
    if (isHidden(view)) return '';
    const name = getLabel(view) ?? (view.type === 'Text' ? joinStrings(view) : null);
    if (name !== null) return normalizeSpaces(name);
  }
  return view.children.map(getName).filter(Boolean).join(' ');
}

export const listLabels = (view) => listVisibleViews(view).filter(getLabel).map(getName);

/** A string matches the whole name; a regular expression matches a part of it. */
export const matchesName = (name, pattern) =>
  typeof pattern === 'string' ? name === pattern : pattern.test(name);

export function getNamedView(predicate, namePattern) {
  const views = listVisibleViews().filter(predicate);
  const view = views.find((candidate) => matchesName(getName(candidate), namePattern));
  if (view) return view;
  throw new Error(
    `No view is named ${namePattern}.\nNames: ${views.map(getName).join(' | ')}\nText: ${listTexts().join(' | ')}`,
  );
}

export function emitViewEvent(view, handlerName, nativeEvent = {}) {
  view.props[handlerName]({ nativeEvent, persist() {}, stopPropagation() {} });
}

/** Gives each new view a size, which maps and charts wait for. Returns whether there was one. */
export function layOutViews(nativeViews) {
  const views = nativeViews.filter((view) => view.props.onLayout && !measuredViews.has(view));
  for (const view of views) {
    measuredViews.add(view);
    emitViewEvent(view, 'onLayout', { layout: { x: 0, y: 0, ...VIEW_SIZE } });
  }
  return views.length > 0;
}
