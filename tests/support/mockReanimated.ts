import { useState } from 'react';
import { Easing, View } from 'react-native';

class SharedValue<Value> {
  constructor(public value: Value) {}

  get() {
    return this.value;
  }

  set(next: Value | ((current: Value) => Value)) {
    this.value = next instanceof Function ? next(this.value) : next;
  }
}

const layoutAnimation = { duration: () => layoutAnimation };

/**
 * The part of Reanimated that the app uses; every animation ends at once. The library's own mock
 * imports all 300 of its source files, which each test file would load and a first run transpile.
 */
export const mockReanimated = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component: unknown) => component },
  Easing,
  ZoomIn: layoutAnimation,
  useAnimatedStyle: (getStyle: () => object) => getStyle(),
  useEvent: () => undefined,
  useSharedValue: <Value>(value: Value) => useState(() => new SharedValue(value))[0],
  withRepeat: (finalValue: unknown) => finalValue,
  withTiming: (finalValue: unknown) => finalValue,
};
