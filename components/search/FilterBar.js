import { useMemo } from 'react';
import { View } from 'react-native';
import { useKnownTags } from '../../hooks/cards/useCards';
import { useGroups } from '../../hooks/cards/useGroups';
import { useLabels } from '../../hooks/settings/useSettings';
import { compareNames } from '../../models/names';
import { normalizeDateRange } from '../../models/search/cardFilter';
import { sharedStyles } from '../../theme';
import { DateFilter } from './DateFilter';
import { OptionFilter } from './OptionFilter';

/** Subgroup names are unique only within a group, so each is listed with its group's name. */
function listAllSubgroups(groups) {
  return groups.flatMap((group) =>
    group.subgroups.map((subgroup) => ({ ...subgroup, name: `${subgroup.name} (${group.name})` })),
  );
}

/** A wrapping row of chips that edits `filter`; see EMPTY_FILTER. It has no margin of its own. */
export function FilterBar({ filter, onChange }) {
  const labels = useLabels();
  const knownTags = useKnownTags();
  const sortedTags = useMemo(() => [...knownTags].sort(compareNames), [knownTags]);
  const { groups, group, subgroup } = useGroups(filter);
  const subgroups = group?.subgroups ?? listAllSubgroups(groups);

  function changeFilter(changes) {
    onChange(normalizeDateRange({ ...filter, ...changes }));
  }

  function changeSubgroup(subgroupId) {
    const groupId = subgroups.find(({ id }) => id === subgroupId)?.groupId ?? filter.groupId;
    changeFilter({ groupId, subgroupId });
  }

  return (
    <View style={sharedStyles.wrappingRow}>
      <OptionFilter
        title={labels.group}
        value={group?.name}
        options={groups}
        onChange={(groupId) => changeFilter({ groupId, subgroupId: null })}
      />
      <OptionFilter
        title={labels.subgroup}
        value={subgroup?.name}
        options={subgroups}
        onChange={changeSubgroup}
      />
      <OptionFilter
        title="Tag"
        value={filter.tag}
        icon="pricetag-outline"
        options={sortedTags.map((tag) => ({ id: tag, name: tag }))}
        onChange={(tag) => changeFilter({ tag })}
      />
      <DateFilter
        title="From"
        localDate={filter.startDate}
        initialDate={filter.endDate}
        onChange={(startDate) => changeFilter({ startDate })}
      />
      <DateFilter
        title="To"
        localDate={filter.endDate}
        initialDate={filter.startDate}
        onChange={(endDate) => changeFilter({ endDate })}
      />
    </View>
  );
}
