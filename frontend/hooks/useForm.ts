import { useFormik } from 'formik';
import type { ObjectSchema } from 'yup';
import { messageOf } from '@/services/api/http';

interface FieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export interface FormState<Values> {
  readonly values: Values;
  readonly isBusy: boolean;
  /** What the last submission threw. */
  readonly failure?: string;
  field(name: keyof Values & string): FieldProps;
  set(values: Partial<Values>): void;
  submit(): void;
  clearErrors(): void;
}

/** Errors show from the first submission on, so that the form does not shift while it is being filled in. */
export function useForm<Values extends Record<keyof Values, string>>(
  initialValues: Values,
  rules: ObjectSchema<object>,
  onSubmit: (values: Values) => Promise<void> | void,
): FormState<Values> {
  const formik = useFormik({
    initialValues,
    validationSchema: rules,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(rules.cast(values) as Values);
      } catch (error) {
        setStatus(messageOf(error));
      }
    },
  });
  return {
    values: formik.values,
    isBusy: formik.isSubmitting,
    failure: formik.status,
    field: (name) => ({
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      onChangeText: (text) => void formik.setFieldValue(name, text),
    }),
    set: (values) => void formik.setValues({ ...formik.values, ...values }),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    clearErrors: () => formik.resetForm({ values: formik.values }),
  };
}
