import { useMemo, useState } from 'react';
import { getTextLengthError } from '../../models/cards/card';
import { listReportPhotos } from '../../models/reports/summaryCitations';
import { confirmDestructiveAction } from '../../services/dialogs';
import {
  generateReportSummary,
  GENERATION_FAILURE_MESSAGE,
} from '../../services/reports/generateReportSummary';
import { saveSummary } from '../../services/reports/saveSummary';
import { getReportContent } from '../../storage/reports';
import { UserError } from '../../utils/UserError';
import { showSuccessToast } from '../ui/toasts';
import { useAction } from '../ui/useAction';
import { useFormQuery } from '../ui/useDataQuery';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useJob } from '../ui/useJob';

/** Returns the query for the ReportContent of `reportId`, with `isModelAvailable`. */
export function useSummaryQuery(reportId) {
  return useFormQuery(['summary', reportId], async ({ database, summarizer }) => {
    const content = await getReportContent(database, reportId);
    if (!content) {
      throw new UserError('This report was deleted');
    }
    return { ...content, isModelAvailable: await summarizer.isModelAvailable() };
  });
}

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

  const generation = useJob(
    async (runtime, options) => {
      setText(await generateReportSummary(runtime, { ...options, reportId: report.id, style }));
    },
    { failureMessage: GENERATION_FAILURE_MESSAGE },
  );

  const [generateText] = useAction(async (runtime) => {
    if (isBlank || (await confirmReplacement(runtime))) {
      await generation.startJob();
    }
  });

  const [saveText] = useAction(async (runtime) => {
    setHasSaveAttempt(true);
    if (getTextLengthError(text) === null) {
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
    errorMessage: (hasSaveAttempt && getTextLengthError(text)) || generation.errorMessage,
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
