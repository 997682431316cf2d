import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// The strongest style, because it must be felt through a glove.
export const haptics = { playFeedback: () => impactAsync(ImpactFeedbackStyle.Heavy) };
