import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useGroups } from '../../hooks/cards/useGroups';
import { useSettingsQuery } from '../../hooks/settings/useSettings';
import { hasLeftPreviousSite, SITE_CONFIRMED } from '../../models/cards/draft';

/** Asks whether the default group still applies when the fix is far from the previous card. */
export function SitePrompt({ draft, onChange }) {
  const settings = useSettingsQuery().data;
  const { group, subgroup } = useGroups(draft);
  if (!settings || !group || !hasLeftPreviousSite(draft, settings.inheritRadiusM)) {
    return null;
  }
  const clearedIds = subgroup ? { subgroupId: null } : { groupId: null };
  return (
    <Notice message={`Still at ${(subgroup ?? group).name}?`}>
      <Button
        title="No"
        isDestructive
        variant="text"
        onPress={() => onChange({ ...clearedIds, ...SITE_CONFIRMED })}
      />
      <Button title="Yes" variant="text" onPress={() => onChange(SITE_CONFIRMED)} />
    </Notice>
  );
}
