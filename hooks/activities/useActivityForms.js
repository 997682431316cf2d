import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  EMPTY_ACTIVITY_FORM,
  hasTypedInput,
  parseActivityForm,
} from '../../models/activities/activityForm';
import { createActivity } from '../../services/activities/activityTransitions';
import { getSiteDefaults } from '../../services/cards/siteDefaults';
import { updateActivityDetails } from '../../storage/activities';
import { pickFields } from '../../utils/pickFields';
import { useAction } from '../ui/useAction';
import { useFormQuery } from '../ui/useDataQuery';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const EDITABLE_FIELDS = ['title', 'groupId', 'subgroupId'];

/** Returns the query for the site that a new activity starts with, which is that of a new card. */
export function useDefaultSiteQuery() {
  return useFormQuery(['defaultSite'], (runtime) => getSiteDefaults(runtime, new Date()));
}

export function useNewActivityForm({ groupId, subgroupId }) {
  const navigation = useNavigation();
  return useActivityForm({
    initialFields: { groupId, subgroupId },
    hasChanges: hasTypedInput,
    saveFields: createActivity,
    onSaved: ({ id, events }) =>
      navigation.replace('Activity', { activityId: id, eventId: events[0]?.id }),
  });
}

export function useEditActivityForm(activity) {
  const navigation = useNavigation();
  return useActivityForm({
    initialFields: pickFields(activity, EDITABLE_FIELDS),
    hasChanges: (form) => EDITABLE_FIELDS.some((field) => form[field] !== activity[field]),
    saveFields: ({ database }, fields) => updateActivityDetails(database, activity.id, fields),
    onSaved: () => navigation.goBack(),
  });
}

/**
 * Returns the state and actions of a form. `errors` is empty until the first submit. If the form is
 * valid, `submitForm(options)` passes the result of `saveFields(runtime, fields, options)` to `onSaved`.
 */
function useActivityForm({ initialFields, hasChanges, saveFields, onSaved }) {
  const [form, setForm] = useState({ ...EMPTY_ACTIVITY_FORM, ...initialFields });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const leaveScreen = useDiscardGuard(hasChanges(form));
  const { fields, errors = {} } = parseActivityForm(form);

  function changeFields(changes) {
    setForm((previousForm) => ({ ...previousForm, ...changes }));
  }

  const [submitForm] = useAction(async (runtime, options) => {
    // The keyboard would cover the field errors, or the sheet of the next screen.
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (fields) {
      const result = await saveFields(runtime, fields, options);
      leaveScreen(() => onSaved(result));
    }
  });

  return { form, errors: isSubmitted ? errors : {}, changeFields, submitForm };
}
