import { configure } from '@testing-library/react-native';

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

// React captures a stack for each element, so Jest's limit of 100 frames slows every render.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

// The app updates itself from real sockets and timers, at moments that no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
