const PHOTO_ID_PATTERN = /\bC\d+-P\d+\b/g;

const SENTENCES = [
  'The visit recorded the condition of the equipment on site',
  'Several items show wear and should be scheduled for repair',
  'A follow-up inspection is recommended once the work is complete',
];

/** The summary is fixed text that cites the first photo IDs of the prompt. */
export function createFakeSummarizer() {
  const requests = [];
  let hasModel = true;

  return {
    isModelAvailable: async () => hasModel,
    async generateSummary({ instructions, prompt, maxTokens }) {
      if (!hasModel) {
        throw new Error('generateSummary requires a model: isModelAvailable=false');
      }
      requests.push({ instructions, prompt, maxTokens });
      const photoIds = [...new Set(prompt.match(PHOTO_ID_PATTERN))];
      const sentences = SENTENCES.map((sentence, index) =>
        index < photoIds.length ? `${sentence} (${photoIds[index]}).` : `${sentence}.`,
      );
      return /bullet/i.test(instructions)
        ? sentences.map((sentence) => `- ${sentence}`).join('\n')
        : sentences.join(' ');
    },

    // Test controls
    setModelAvailable(isAvailable) {
      hasModel = isAvailable;
    },
    getRequests: () => [...requests],
  };
}
