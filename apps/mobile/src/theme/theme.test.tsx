import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native-css/components/Text';
import { TextInput } from 'react-native-css/components/TextInput';
import { registerCSS } from 'react-native-css/jest';

import { PALETTES } from './palette';
import { ThemeProvider } from './ThemeProvider';

// Tailwind registers module hooks, which Jest's sandbox does not support.
const stylesheet = execFileSync(process.execPath, [
  join(__dirname, '../../../../test/support/screens/compile-stylesheet.js'),
  join(__dirname, 'theme.css'),
]).toString();

function renderText(className, scheme = 'dark') {
  registerCSS(stylesheet);
  render(
    <ThemeProvider scheme={scheme}>
      <Text className={className}>text</Text>
    </ThemeProvider>,
  );
  return screen.getByText('text');
}

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['dark', 'light'])('color classes resolve to the %s palette on a phone', (scheme) => {
  const { surface, onPrimary } = PALETTES[scheme];

  expect(renderText('bg-surface text-on-primary', scheme)).toHaveStyle({
    backgroundColor: surface,
    color: onPrimary,
  });
});

test('focus classes resolve on a phone', () => {
  registerCSS(stylesheet);
  render(
    <ThemeProvider scheme="dark">
      <TextInput value="text" className="border-field-border focus:border-primary" />
    </ThemeProvider>,
  );

  fireEvent(screen.getByDisplayValue('text'), 'focus');

  expect(screen.getByDisplayValue('text')).toHaveStyle({ borderColor: PALETTES.dark.primary });
});

test('type classes resolve on a phone', () => {
  expect(renderText('font-bold text-xl')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontSize: 20,
    lineHeight: 26,
  });
});

test('tabular-nums resolves on a phone', () => {
  expect(renderText('tabular-nums')).toHaveStyle({ fontVariant: 'tabular-nums' });
});

test('relative size classes resolve on a phone', () => {
  expect(renderText('aspect-square max-h-[50%] w-[32%]')).toHaveStyle({
    aspectRatio: 1,
    maxHeight: '50%',
    width: '32%',
  });
});

test('size classes resolve to points on a phone', () => {
  expect(renderText('min-h-11 rounded-md border p-4')).toHaveStyle({
    minHeight: 44,
    borderRadius: 12,
    borderWidth: 1,
    padding: 16,
  });
});

test.each(['dark', 'light'])('%s text colors have a contrast of at least 4.5', (scheme) => {
  const palette = PALETTES[scheme];
  const lowContrastPairs = [
    'foreground',
    'secondary',
    'muted',
    'primary',
    'danger',
    'success',
    'warning',
  ]
    .flatMap((text) =>
      ['background', 'surface', 'primaryFill', 'dangerFill', 'successFill', 'warningFill'].map(
        (fill) => [text, fill],
      ),
    )
    .filter(([text, fill]) => computeContrast(palette[text], palette[fill]) < 4.5);

  expect(lowContrastPairs).toEqual([]);
});

test.each(['dark', 'light'])("a field's %s border has a contrast of at least 3", (scheme) => {
  const { fieldBorder, background, surface } = PALETTES[scheme];

  expect(computeContrast(fieldBorder, background)).toBeGreaterThanOrEqual(3);
  expect(computeContrast(fieldBorder, surface)).toBeGreaterThanOrEqual(3);
});
