import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

const SCALED_STYLE_KEYS = ['fontSize', 'lineHeight'];
const DEFAULT_MINIMUM_FONT_SCALE = 0.3;

function scaleTextStyle({style, allowFontScaling = true, maxFontSizeMultiplier}, fontScale) {
  const factor = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  if (factor === 1) {
    return style;
  }
  const flatStyle = StyleSheet.flatten(style) ?? {};
  const scaledEntries = SCALED_STYLE_KEYS.filter(key => typeof flatStyle[key] === 'number').map(
    key => [key, flatStyle[key] * factor],
  );
  return [style, Object.fromEntries(scaledEntries)];
}

/** Shrinks an element's font until its text fits, and returns a function that undoes this. */
function shrinkFontToFit(element, minimumFontScale) {
  const inlineFontSize = element.style.fontSize;
  const fontSizePx = parseFloat(getComputedStyle(element).fontSize);
  let scale = 1;
  while (element.scrollWidth > element.clientWidth && scale > minimumFontScale) {
    scale -= 0.02;
    element.style.fontSize = `${fontSizePx * scale}px`;
  }
  const shrunkFontSize = element.style.fontSize;
  return () => {
    if (element.style.fontSize === shrunkFontSize) {
      element.style.fontSize = inlineFontSize;
    }
  };
}

function wrapTextComponent(component, fontScale) {
  const renderText = component.render;
  component.render = function ScaledText(props, ref) {
    const elementRef = useRef(null);
    useImperativeHandle(ref, () => elementRef.current, []);
    useLayoutEffect(() =>
      props.adjustsFontSizeToFit
        ? shrinkFontToFit(elementRef.current, props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE)
        : undefined,
    );
    return renderText({...props, style: scaleTextStyle(props, fontScale)}, elementRef);
  };
}

/**
 * Makes text follow the phone's text size setting. react-native-web has none, and ignores
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function installTextScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  wrapTextComponent(Text, fontScale);
  wrapTextComponent(TextInput, fontScale);
}
