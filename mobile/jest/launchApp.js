import { flushPromises } from '@forcella/test/builders/stores';
import { jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../src/App';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } },
  persist() {},
};

/** Runs index.js, once per test file. The server answers only the paths in `responseByPath`. */
export async function launchApp(responseByPath = {}) {
  jest.useFakeTimers({
    now: Date.parse('2027-07-10T07:00Z'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    const body = responseByPath[new URL(url).pathname];
    if (!body) throw new TypeError('Network request failed');
    return new Response(JSON.stringify(body));
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');
  const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'Forcella');
  render(createElement(getRoot()));
  await act(flushPromises);
  return screen.UNSAFE_getByType(App).props;
}

export function findNativeViews(predicate) {
  return screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && predicate(view));
}

/** Gives every view a size. Maps and charts render only once they have one. */
export async function layOutViews() {
  await act(async () => {
    for (const { props } of findNativeViews((view) => view.props.onLayout))
      props.onLayout(LAYOUT_EVENT);
    await flushPromises();
  });
}
