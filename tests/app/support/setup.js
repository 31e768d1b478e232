import { configure } from '@testing-library/react-native';
import React from 'react';
import jsxRuntime from 'react/jsx-runtime';

// The test renderer has no layout, so FlashList gets a fixed viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// @react-navigation/stack reads the deprecated InteractionManager, which would print a warning in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// The preset's jest.fn retains a record of each call, and React calls it for every fiber.
performance.now = Date.now;

// Testing Library creates an error on each failed poll, so Jest's limit of 100 frames slows every wait.
const STACK_TRACE_LIMIT = 10;
Error.stackTraceLimit = STACK_TRACE_LIMIT;

/** React's development build captures a stack trace for each element, which only its developer tools show. */
function disableStackTraces(createElement) {
  return (...parameters) => {
    Error.stackTraceLimit = 0;
    const element = createElement(...parameters);
    Error.stackTraceLimit = STACK_TRACE_LIMIT;
    return element;
  };
}
React.createElement = disableStackTraces(React.createElement);
jsxRuntime.jsx = disableStackTraces(jsxRuntime.jsx);
jsxRuntime.jsxs = disableStackTraces(jsxRuntime.jsxs);

configure({ asyncUtilTimeout: 20_000 });

// The app updates itself from real sockets and timers, at moments that no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
