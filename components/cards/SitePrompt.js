import { useGroups } from '../../hooks/cards/useGroups';
import { useSettingsQuery } from '../../hooks/settings/useSettings';
import { hasLeftSite } from '../../models/cards/draft';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Asks whether `site`, a result of getSiteDefaults, still applies at `fix`, which may be null. */
export function SitePrompt({ site, fix, onChange }) {
  const settings = useSettingsQuery().data;
  const { group, subgroup } = useGroups(site);
  if (!settings || !group || !hasLeftSite(site, fix, settings.inheritRadiusM)) {
    return null;
  }
  const clearedIds = subgroup ? { subgroupId: null } : { groupId: null };
  return (
    <Notice message={`Still at ${(subgroup ?? group).name}?`}>
      <Button title="No" variant="text" isDestructive onPress={() => onChange(clearedIds)} />
      <Button title="Yes" variant="text" onPress={() => onChange({})} />
    </Notice>
  );
}
