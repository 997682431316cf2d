import { QueryView } from '../../components/ui/QueryView';
import { useLetterheadQuery } from '../../hooks/reports/useLetterhead';
import { LetterheadForm } from './LetterheadForm';

/** Edits the letterhead that all reports share. Each change is saved at once. */
export function LetterheadScreen() {
  return (
    <QueryView query={useLetterheadQuery()}>
      {(letterhead) => <LetterheadForm storedLetterhead={letterhead} />}
    </QueryView>
  );
}
