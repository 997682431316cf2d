import { ActivityTitleField } from '../../components/activities/ActivityTitleField';
import { GroupFields } from '../../components/cards/GroupFields';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { useEditActivityForm } from '../../hooks/activities/useActivityForms';

export function EditActivityForm({ activity }) {
  const { form, errors, changeFields, submitForm } = useEditActivityForm(activity);
  return (
    <FormScreen footer={<Button title="Save" onPress={() => submitForm()} />}>
      <ActivityTitleField
        value={form.title}
        error={errors.title}
        onChangeText={(title) => changeFields({ title })}
      />
      <GroupFields groupId={form.groupId} subgroupId={form.subgroupId} onChange={changeFields} />
    </FormScreen>
  );
}
