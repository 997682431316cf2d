import { TurboModuleRegistry } from 'react-native';
import { summarizer } from '../summarizer';

function mockNativeModule(nativeModule) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(nativeModule);
}

it('has no model where the native module is missing', async () => {
  mockNativeModule(null);

  expect(await summarizer.isModelAvailable()).toBe(false);
});

it.each([true, false])('reports the native availability %s', async (isAvailable) => {
  mockNativeModule({ isAvailable: () => isAvailable });

  expect(await summarizer.isModelAvailable()).toBe(isAvailable);
});

it('generates text from a system message and a user message', async () => {
  const generateText = jest.fn(async () => [{ type: 'text', text: 'A seal leaks.' }]);
  mockNativeModule({ generateText });

  const text = await summarizer.generateSummary({
    instructions: 'Summarize',
    prompt: 'C1',
    maxTokens: 9,
  });

  expect(text).toBe('A seal leaks.');
  expect(generateText).toHaveBeenCalledWith(
    [
      { role: 'system', content: 'Summarize' },
      { role: 'user', content: 'C1' },
    ],
    { maxTokens: 9 },
  );
});
