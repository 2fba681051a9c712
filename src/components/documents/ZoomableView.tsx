import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getTapScale,
  IDENTITY_TRANSFORM,
  scaleContent,
  translateContent,
  type ZoomBounds,
} from './zoomTransform';

interface ZoomableViewProps {
  bounds: ZoomBounds;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom. It pans only while zoomed, which leaves swipes to its parent. */
export function ZoomableView({
  bounds,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactNode {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const tapScale = getTapScale(bounds);

  useEffect(() => {
    if (!isZoomed) transform.set(IDENTITY_TRANSFORM);
    else if (transform.get().scale === 1) transform.set({ scale: tapScale, x: 0, y: 0 });
  }, [isZoomed, tapScale, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleContent(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(translateContent(transform.get(), { x: changeX, y: changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        transform.set(scaleContent(IDENTITY_TRANSFORM, tapScale, { x, y }, bounds));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.viewport, bounds.viewport]}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
