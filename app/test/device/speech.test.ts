import Tts from 'react-native-tts';
import { createSpeech } from '../../src/device/speech';

jest.mock(
  'react-native-tts',
  () =>
    ({
      getInitStatus: async () => 'success',
      setDefaultLanguage: jest.fn(),
      speak: jest.fn(),
      stop: async () => true,
    }) satisfies Partial<typeof Tts>,
);

const setDefaultLanguage = jest.mocked(Tts.setDefaultLanguage);

beforeEach(() => jest.resetAllMocks());

test.each([
  ['en', 'en-GB'],
  ['da', 'da-DK'],
] as const)('speaks %s with a %s voice', async (language, expected) => {
  await createSpeech().speak('Alarm', language);

  expect(setDefaultLanguage).toHaveBeenCalledWith(expected);
  expect(Tts.speak).toHaveBeenCalledWith('Alarm');
});

test('falls back to a voice of another region', async () => {
  setDefaultLanguage.mockRejectedValueOnce(new Error('not_found'));

  await createSpeech().speak('Alarm sent', 'en');

  expect(setDefaultLanguage).toHaveBeenLastCalledWith('en');
});

test('rejects instead of using a voice of another language', async () => {
  setDefaultLanguage.mockRejectedValue(new Error('lang_missing_data'));

  await expect(createSpeech().speak('Alarm sendt', 'da')).rejects.toThrow(
    'lang_missing_data',
  );
  expect(Tts.speak).not.toHaveBeenCalled();
});

test('stop cancels a prompt that is waiting for the engine', async () => {
  const speech = createSpeech();
  const prompt = speech.speak('Alarm sent', 'en');

  speech.stop();
  await prompt;

  expect(Tts.speak).not.toHaveBeenCalled();
});
