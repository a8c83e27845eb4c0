import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from '@/styles/theme';

import { Text } from './Text';

function renderText(text, props) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  render(
    <PaperProvider theme={createTheme('resident', 'light')}>
      <Text testID="text" variant="title" {...props}>
        {text}
      </Text>
    </PaperProvider>,
  );
  return screen.getByTestId('text').props;
}

test.each([
  ['an e-mail address may wrap', 'a.b@c.example', 'a.\u200Bb@\u200Bc.\u200Bexample'],
  ['a short address in a sentence stays whole', 'Sent to a@b.example', 'Sent to a@b.example'],
  [
    'a long address in a sentence may wrap',
    'Sent to anna@birch.example',
    'Sent to anna@\u200Bbirch.\u200Bexample',
  ],
  ['a file name may wrap', 'bills_may.csv', 'bills_\u200Bmay.csv'],
  ['an apartment stays with its number', 'Building 2, apt 17', 'Building 2, apt\u00A017'],
  ['a unit stays with its letter', 'Дом 1, пом. 12-Н', 'Дом 1, пом.\u00A012-\u2060Н'],
  ['other hyphens and dots are kept', '2-комнатная. 5 окон', '2-комнатная. 5 окон'],
])('%s', (_name, text, expectedText) => {
  expect(renderText(text).children).toBe(expectedText);
});

test('selectable text has no invisible characters', () => {
  expect(renderText('apt 17, a.b@c.example', { selectable: true }).children).toBe(
    'apt 17, a.b@c.example',
  );
});

test('a title with a long word grows less than 200%', () => {
  expect(renderText('Гидропневматическая промывка').maxFontSizeMultiplier).toBeCloseTo(1.16);
});

test.each([
  ['short words', 'Промывка труб'],
  ['a word that fits at no scale', 'а'.repeat(40)],
  ['the length of a paragraph', 'Гидропневматическая промывка. '.repeat(5)],
])('text with %s grows to twice its size', (_name, text) => {
  expect(renderText(text).maxFontSizeMultiplier).toBe(2);
});
