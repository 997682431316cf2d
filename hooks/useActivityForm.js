import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { EMPTY_ACTIVITY_FORM, hasTypedInput, parseActivityForm } from '../models/activityForm';
import { createActivity } from '../services/activityTransitions';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

/** Returns the state and actions of the New activity form. `errors` is empty until the first submit. */
export function useActivityForm() {
  const navigation = useNavigation();
  const [form, setForm] = useState(EMPTY_ACTIVITY_FORM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const leaveScreen = useDiscardGuard(hasTypedInput(form));
  const { fields, errors = {} } = parseActivityForm(form);

  function changeFields(changes) {
    setForm((previousForm) => ({ ...previousForm, ...changes }));
  }

  const [submitForm] = useAction(async (runtime, { shouldStart }) => {
    // The keyboard would cover the field errors, or the sheet of the next screen.
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (fields) {
      const { id, events } = await createActivity(runtime, fields, { shouldStart });
      leaveScreen(() => navigation.replace('Activity', { activityId: id, eventId: events[0]?.id }));
    }
  });

  return { form, errors: isSubmitted ? errors : {}, changeFields, submitForm };
}
