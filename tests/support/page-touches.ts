import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Image, StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

const VIEWPORT_SIZE = { width: 390, height: 600 };

/** Longer than the double-tap timeout and the viewport's animation. */
const GESTURE_GAP_MS = 400;
const FRAME_MS = 17;
const GESTURE_MANAGER = { activate() {}, end() {} };

/** Jest lays nothing out, so the viewport is told its size. */
export async function layOutViewport(size = VIEWPORT_SIZE) {
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
  await advanceTime(0);
}

/** Sends one event of the page's gesture. `touch` is `{ x, y, id?, isStylus? }` in the viewport's points. */
export async function sendTouch(type: 'Down' | 'Move' | 'Up' | 'Cancelled', touch) {
  const { x, y, id = 0, isStylus = false } = touch;
  const event = {
    changedTouches: [{ id, x, y }],
    pointerType: isStylus ? PointerType.STYLUS : PointerType.TOUCH,
  };
  act(() => getByGestureTestId('page-gesture').handlers[`onTouches${type}`](event, GESTURE_MANAGER));
  await advanceTime(FRAME_MS);
}

/** One finger through every point. A single point is a tap. */
export async function touchPage(...points) {
  await sendTouch('Down', points[0]);
  for (const point of points.slice(1)) await sendTouch('Move', point);
  await sendTouch('Up', points.at(-1));
  await advanceTime(GESTURE_GAP_MS);
}

/** Two fingers, level with `center`, whose distance grows by `factor`. */
export async function pinchPage(center, factor) {
  const getTouch = (id, distance) => ({ id, x: center.x + (id === 0 ? -distance : distance), y: center.y });
  for (const [type, distance] of [
    ['Down', 20],
    ['Move', 20 * factor],
    ['Up', 20 * factor],
  ] as const) {
    for (const id of [0, 1]) await sendTouch(type, getTouch(id, distance));
  }
  await advanceTime(GESTURE_GAP_MS);
}

/** Call it after pressing Save. It lays out and loads each view that the save captures. */
export async function finishFlattening() {
  const findCaptureView = () => screen.queryByTestId('capture-view', { includeHiddenElements: true });
  await advanceTime(0);
  for (let view = findCaptureView(); view; view = findCaptureView()) {
    const { width, height } = StyleSheet.flatten(view.props.style);
    act(() => {
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
      view.findByType(Image).props.onLoad();
    });
    await advanceTime(GESTURE_GAP_MS);
  }
}
