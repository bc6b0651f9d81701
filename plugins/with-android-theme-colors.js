const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Theme attributes by color name. `colorAccent` tints pickers, alert buttons and the text cursor. */
const THEME_ATTRIBUTES = { accent: 'colorAccent', background: 'android:windowBackground' };

function assignColors(modConfig, colors) {
  for (const [colorName, value] of Object.entries(colors)) {
    modConfig.modResults = assignColorValue(modConfig.modResults, {
      name: `theme_${colorName}`,
      value,
    });
  }
  return modConfig;
}

function assignThemeAttributes(modConfig) {
  for (const [colorName, attribute] of Object.entries(THEME_ATTRIBUTES)) {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: attribute,
      value: `@color/theme_${colorName}`,
    });
  }
  return modConfig;
}

/**
 * Replaces AppCompat's teal and gray. The app config has no option for a color in dark mode.
 * @typedef {{ accent: string, background: string }} ThemeColors
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: ThemeColors, dark: ThemeColors }>}
 */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => assignColors(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => assignColors(modConfig, dark));
  return withAndroidStyles(config, assignThemeAttributes);
};
