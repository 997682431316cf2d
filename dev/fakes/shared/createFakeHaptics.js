export function createFakeHaptics() {
  let feedbackCount = 0;
  return {
    async playFeedback() {
      feedbackCount += 1;
    },

    // Test controls
    getFeedbackCount: () => feedbackCount,
  };
}
