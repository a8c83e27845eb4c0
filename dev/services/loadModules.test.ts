import { loadModules } from './loadModules';

test('a mistyped name is refused, so that a run of nothing cannot pass', () => {
  expect(() => loadModules(__dirname, ['emulator'])).toThrow(/"emulator" is not one of.*emulators/);
});
