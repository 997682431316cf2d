import { useMemo, useState } from 'react';
import { getSummaryError } from '../models/summary';
import { listReportPhotos } from '../models/summaryCitations';
import { confirmDestructiveAction } from '../services/confirmDestructiveAction';
import { generateReportSummary } from '../services/generateReportSummary';
import { saveSummary } from '../services/saveSummary';
import { showSuccessToast } from './toasts';
import { useAction } from './useAction';
import { useCancellableAction } from './useCancellableAction';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Returns the state and actions of the summary editor for a ReportContent. Generated text is
 * unsaved, like typed text, until `saveText` stores it and closes the screen.
 */
export function useSummaryForm({ report, summary, items }) {
  const savedText = summary?.text ?? '';
  const [text, setText] = useState(savedText);
  const [style, setStyle] = useState(summary?.style ?? 'narrative');
  const [hasSaveAttempt, setHasSaveAttempt] = useState(false);
  const photos = useMemo(() => listReportPhotos(items), [items]);

  const isBlank = text.trim() === '';
  const hasChanges = text.trim() !== savedText.trim();
  const leaveScreen = useDiscardGuard(hasChanges);

  const generation = useCancellableAction(async (runtime, options) => {
    setText(await generateReportSummary(runtime, { ...options, reportId: report.id, style }));
  });

  const [generateText] = useAction(async (runtime) => {
    if (isBlank || (await confirmReplacement(runtime))) {
      await generation.startAction();
    }
  });

  const [saveText] = useAction(async (runtime) => {
    setHasSaveAttempt(true);
    if (getSummaryError(text, photos) === null) {
      await saveSummary(runtime, report.id, text);
      showSuccessToast(isBlank ? 'Summary removed' : 'Summary saved');
      leaveScreen();
    }
  });

  return {
    text,
    setText,
    style,
    setStyle,
    photos,
    isBlank,
    hasChanges,
    errorMessage: hasSaveAttempt ? getSummaryError(text, photos) : null,
    generation,
    generateText,
    saveText,
  };
}

function confirmReplacement(runtime) {
  return confirmDestructiveAction(runtime, {
    title: 'Replace this summary?',
    message: 'A new summary will take the place of this text. You can read it before you save.',
    confirmLabel: 'Replace',
  });
}
