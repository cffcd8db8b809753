// A phone's text size setting. react-native-web reports a `fontScale` of 1 and drops the props that limit it.
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions, type TextProps } from 'react-native';

type ScalableProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** What React's `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: ScalableProps, ref: unknown) => ReactNode;
}

let systemFontScale = 1;

function isForwardRefComponent(component: object): component is ForwardRefComponent {
  return 'render' in component && typeof component.render === 'function';
}

/** React Native multiplies `fontSize` and `lineHeight`. Text without them inherits its parent's scaled values. */
function scaleTextProps(props: ScalableProps, fontScale: number): ScalableProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (fontScale === 1 || !allowFontScaling) return props;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

function addFontScaling(component: object): void {
  if (!isForwardRefComponent(component)) throw new TypeError('component was not created by forwardRef');
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleTextProps(props, useWindowDimensions().fontScale), ref);
  };
}

/** Call it before the first render, so that its listener sets `fontScale` before the app's listeners read it. */
export function emulateFontScaling(): void {
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = systemFontScale));
  [Text, TextInput].forEach(addFontScaling);
}

export function setFontScale(fontScale: number): void {
  if (fontScale === systemFontScale) return;
  systemFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
