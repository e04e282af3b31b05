import { Dimensions } from 'react-native';
import { subscribeToControl, type Controls } from 'dev/standIns/controls';

const SCALED_RULE_PATTERN = /(font-size|line-height): ([\d.]+)px/g;

/** Imitates the system text size, which react-native-web does not have. */
export function simulateFontScale(controls: Controls): void {
  const overrides = document.head.appendChild(document.createElement('style'));

  subscribeToControl(controls, 'fontScale', fontScale => {
    const { sheet } = document.querySelector<HTMLStyleElement>(
      '#react-native-stylesheet',
    )!;
    overrides.textContent = [...sheet!.cssRules]
      .map(rule => rule.cssText)
      .filter(cssText => cssText.match(SCALED_RULE_PATTERN))
      .join('')
      .replace(
        SCALED_RULE_PATTERN,
        (_, name, size) => `${name}: ${size * fontScale}px`,
      );
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });

  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = controls.getState().fontScale;
  });
}
