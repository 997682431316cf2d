import { TurboModuleRegistry } from 'react-native';

// Importing @react-native-ai/apple throws on Android, so its native module is looked up by name.
function getLanguageModel() {
  return TurboModuleRegistry.get('NativeAppleLLM');
}

async function isModelAvailable() {
  return Boolean(getLanguageModel()?.isAvailable());
}

async function generateSummary({ instructions, prompt, maxTokens }) {
  const messages = [
    { role: 'system', content: instructions },
    { role: 'user', content: prompt },
  ];
  const parts = await getLanguageModel().generateText(messages, { maxTokens });
  return parts
    .filter((part) => part.type === 'text')
    .map((part) => part.text)
    .join('');
}

export const summarizer = { isModelAvailable, generateSummary };
