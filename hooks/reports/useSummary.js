import { useMemo, useState } from 'react';
import { getTextLengthError } from '../../models/cards/card';
import { describeOutdatedSummary } from '../../models/reports/outdatedSummary';
import {
  decodeCitations,
  encodeCitations,
  listCitablePhotos,
  listReportPhotos,
} from '../../models/reports/summaryCitations';
import { confirmDestructiveAction } from '../../services/dialogs';
import {
  generateReportSummary,
  GENERATION_FAILURE_MESSAGE,
} from '../../services/reports/generateReportSummary';
import { loadReportContent } from '../../services/reports/loadReportDocument';
import { saveSummary } from '../../services/reports/saveSummary';
import { getSummaryDraft, setSummaryDraft } from '../../storage/reports';
import { showSuccessToast } from '../ui/toasts';
import { useAction } from '../ui/useAction';
import { useAutoSave } from '../ui/useAutoSave';
import { useFormQuery } from '../ui/useDataQuery';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useJob } from '../ui/useJob';

/**
 * Returns the query for the ReportContent of `reportId`, with `storedDraft`, `outdatedMessage` and
 * `isModelAvailable`.
 */
export function useSummaryQuery(reportId) {
  return useFormQuery(['summary', reportId], async ({ database, summarizer }) => {
    const content = await loadReportContent(database, reportId);
    return {
      ...content,
      storedDraft: await getSummaryDraft(database, reportId),
      outdatedMessage: await describeOutdatedSummary(content),
      isModelAvailable: await summarizer.isModelAvailable(),
    };
  });
}

/**
 * Returns the state and actions of the summary editor for the data of useSummaryQuery. Generated text
 * is unsaved, like typed text, until `saveText` stores it and closes the screen.
 */
export function useSummaryForm(content) {
  const { report, summary, outdatedMessage } = content;
  const draft = useSummaryDraft(content);
  const { text, photos, citablePhotos, hasChanges, changeText, deleteDraft } = draft;
  const [style, setStyle] = useState(summary?.style ?? 'narrative');
  const leaveScreen = useDiscardGuard(hasChanges, deleteDraft);
  const isBlank = text.trim() === '';
  const lengthError = getTextLengthError(text);

  const generation = useJob(
    async (runtime, options) => {
      const request = { ...options, reportId: report.id, style };
      changeText(await generateReportSummary(runtime, request), photos);
    },
    { failureMessage: GENERATION_FAILURE_MESSAGE },
  );

  const [generateText] = useAction(async (runtime) => {
    if (isBlank || (await confirmReplacement(runtime))) {
      await generation.startJob();
    }
  });

  const [saveText] = useAction(async (runtime) => {
    await saveSummary(runtime, report.id, text, citablePhotos);
    // This replaces a failed draft write, whose retry would bring the draft back.
    await deleteDraft();
    showSuccessToast(isBlank ? 'Summary removed' : 'Summary saved');
    leaveScreen();
  });

  return {
    ...draft,
    style,
    setStyle,
    isBlank,
    canSave: (hasChanges || outdatedMessage !== null) && lengthError === null,
    errorMessage: lengthError ?? generation.errorMessage,
    generation,
    generateText,
    saveText,
  };
}

/**
 * Holds the editor's text, and stores each change as the draft. `changeText(text, citedPhotos)` makes
 * `citedPhotos` citable; see listCitablePhotos.
 */
function useSummaryDraft({ report, summary, items, storedDraft }) {
  const photos = useMemo(() => listReportPhotos(items), [items]);
  const [{ text, storedText, isDraftRestored }, setDraft] = useState(() => {
    const initialText = storedDraft ?? summary?.storedText ?? '';
    return {
      text: decodeCitations(initialText, photos),
      storedText: initialText,
      isDraftRestored: storedDraft !== null,
    };
  });
  const { changeFields, errorMessage } = useAutoSave(({ database }, { draftText }) =>
    setSummaryDraft(database, report.id, draftText),
  );
  const citablePhotos = useMemo(() => listCitablePhotos(storedText, photos), [storedText, photos]);
  const isUnsaved = (value) => value.trim() !== (summary?.text ?? '');

  function changeText(nextText, citedPhotos = []) {
    const nextStoredText = encodeCitations(nextText, [...citablePhotos, ...citedPhotos]);
    setDraft({ text: nextText, storedText: nextStoredText, isDraftRestored: false });
    changeFields({ draftText: isUnsaved(nextText) ? nextStoredText : null });
  }

  return {
    text,
    photos,
    citablePhotos,
    isDraftRestored,
    hasChanges: isDraftRestored || isUnsaved(text),
    draftErrorMessage: errorMessage,
    changeText,
    deleteDraft: () => changeFields({ draftText: null }),
  };
}

function confirmReplacement(runtime) {
  return confirmDestructiveAction(runtime, {
    title: 'Replace this summary?',
    message: 'A new summary will take the place of this text. You can read it before you save.',
    confirmLabel: 'Replace',
  });
}
