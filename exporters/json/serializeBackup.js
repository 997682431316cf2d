// Adds the keys of models/backups/backupFields.js to the results of serializeData.js.
import { pickFields } from '../../utils/pickFields';
import { serializeCard, serializeReport } from './serializeData';

/** `card` has GPS inheritance applied, and `storedCard` is the same card without it. */
export function serializeBackupCard(card, storedCard, context) {
  return {
    ...serializeCard(card, context),
    storedGpsSource: storedCard.gpsSource,
    ...pickFields(card, ['isLocationOff', 'enteredAt', 'siteConfirmedAt']),
  };
}

export function serializeBackupReport(content, summaryDraft) {
  const json = serializeReport(content);
  return {
    ...json,
    ...pickFields(content.report, ['isTitleProposed', 'isPristine']),
    summary: json.summary && {
      ...json.summary,
      ...pickFields(content.summary, ['storedText', 'contentHash']),
    },
    summaryDraft,
  };
}

/** `logoFileFields` is the `{ file, byteCount }` of the logo. */
export function serializeLetterhead(letterhead, logoFileFields) {
  const { companyName, companyDetails, logoId, logoWidth, logoHeight } = letterhead;
  return {
    companyName,
    companyDetails,
    logo: logoId && { id: logoId, ...logoFileFields, width: logoWidth, height: logoHeight },
  };
}
