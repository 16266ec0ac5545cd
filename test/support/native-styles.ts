import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// As in metro.config.js.
const INLINE_REM = 16;

/** Compiles global.css as Metro does. Tailwind reads its target from the environment. */
function compileNativeCss() {
  const cliPath = require.resolve('tailwindcss/lib/cli');
  return execFileSync(process.execPath, [cliPath, '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS, BROWSERSLIST: 'last 1 chrome version' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Makes `className` produce native styles in each test of the calling file. */
export function enableNativeStyles() {
  let css;

  beforeAll(() => {
    css = compileNativeCss();
    setupAllComponents();
  });
  beforeEach(() => registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: INLINE_REM }));
}
