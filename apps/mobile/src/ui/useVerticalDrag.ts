import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps, ViewStyle } from 'react-native';

/** A touch that moves less than this is a tap. */
const SLOP = 6;

/** Keeps a browser from scrolling or selecting text instead. Phones ignore it. */
const DRAGGABLE = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

interface DragHandlers {
  onStart?: () => void;
  onMove: (dy: number) => void;
  onEnd: (dy: number, dyPerMs: number) => void;
}

/** Props that let a view be dragged up and down, while what is inside it can still be tapped. */
export function useVerticalDrag({ onStart, onMove, onEnd }: DragHandlers): ViewProps {
  const touch = useRef({ startX: 0, startY: 0, y: 0, atMs: 0, dyPerMs: 0, isDown: false });

  function end() {
    const { y, startY, dyPerMs } = touch.current;
    touch.current.isDown = false;
    onEnd(y - startY, dyPerMs);
  }

  return {
    style: DRAGGABLE,
    onStartShouldSetResponder: () => true,
    onResponderGrant() {
      onStart?.();
      // On Android this keeps a scrolling parent from taking the touch.
      return true;
    },
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
      touch.current = { startX: pageX, startY: pageY, y: pageY, atMs: timestamp, dyPerMs: 0, isDown: true };
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      const { startX, startY, isDown } = touch.current;
      return isDown && Math.abs(pageY - startY) > Math.max(SLOP, Math.abs(pageX - startX));
    },
    onResponderMove({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent) {
      const { y, atMs, startY } = touch.current;
      touch.current = {
        ...touch.current,
        y: pageY,
        atMs: timestamp,
        dyPerMs: (pageY - y) / Math.max(8, timestamp - atMs),
      };
      onMove(pageY - startY);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: end,
    onResponderTerminate: end,
  };
}
