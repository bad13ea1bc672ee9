import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { getLaunchParameter } from '../launchParameters';
import { transformProps } from '../transformProps';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** Applies `?fontScale=`, which stands for the phone's text size. react-native-web ignores that setting and its props. */
export function applyFontScaleParameter(): void {
  const fontScale = Number(getLaunchParameter('fontScale'));
  if (!fontScale) return;

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput]) {
    transformProps(component, (props: TextProps) => scaleTextProps(props, fontScale));
  }
}
