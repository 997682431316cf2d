import { View } from 'react-native';
import { ActivityTitleField } from '../../components/activities/ActivityTitleField';
import { GroupFields } from '../../components/cards/GroupFields';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useNewActivityForm } from '../../hooks/activities/useActivityForms';
import { KIND_LABELS } from '../../models/activities/activity';
import { sharedStyles } from '../../theme';
import { DurationFields } from './DurationFields';

const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label }));

/** `site` holds the `groupId` and `subgroupId` that the form starts with. */
export function NewActivityForm({ site }) {
  const { form, errors, changeFields, submitForm } = useNewActivityForm(site);
  const footer = (
    <View style={sharedStyles.row}>
      <Button
        title="Start later"
        variant="secondary"
        onPress={() => submitForm({ shouldStart: false })}
      />
      <Button
        title="Start"
        icon="play"
        style={sharedStyles.fill}
        onPress={() => submitForm({ shouldStart: true })}
      />
    </View>
  );
  return (
    <FormScreen footer={footer}>
      <ActivityTitleField
        value={form.title}
        error={errors.title}
        onChangeText={(title) => changeFields({ title })}
        autoFocus
      />
      <SegmentedControl
        title="Type"
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={(kind) => changeFields({ kind })}
      />
      {form.kind === 'countdown' && (
        <DurationFields
          duration={form.duration}
          error={errors.duration}
          onChange={(duration) => changeFields({ duration })}
        />
      )}
      <GroupFields groupId={form.groupId} subgroupId={form.subgroupId} onChange={changeFields} />
    </FormScreen>
  );
}
