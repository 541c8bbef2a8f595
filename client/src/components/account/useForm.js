import { useState } from 'react';
import { logError } from '../../utils/errors';

/**
 * A form whose rules are a zod schema. `fieldOfCode` names the field beside which a refusal of the
 * server belongs; any other failure is the form's `error`. A field follows `initial` until it is
 * typed in.
 */
export function useForm({ schema, initial, fieldOfCode = {}, onSubmit }) {
  const [typed, setTyped] = useState({});
  const values = { ...initial, ...typed };
  const [errors, setErrors] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  async function submit() {
    if (isBusy) return;
    const { data, error } = schema.safeParse(values);
    const issues = (error?.issues ?? []).map(({ path, message }) => [path[0], message]);
    setErrors(Object.fromEntries(issues.reverse()));
    if (error) return;
    setIsBusy(true);
    try {
      await onSubmit(data);
    } catch (failure) {
      logError('Sending a form', failure);
      setErrors({ [fieldOfCode[failure.code] ?? 'form']: failure.message });
    }
    setIsBusy(false);
  }

  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChangeText(value) {
      setTyped((before) => ({ ...before, [name]: value }));
      setErrors((before) => ({ ...before, [name]: undefined, form: undefined }));
    },
  });

  return {
    values,
    field,
    submit,
    isBusy,
    error: errors.form,
    clearErrors: () => setErrors({}),
    reset: () => setTyped({}),
  };
}
