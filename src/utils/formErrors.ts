/** The user's text for each invalid field. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

/** Formik counts every key as an error, also one whose value is undefined. */
export function omitValidFields<Values>(errors: FormErrors<Values>): FormErrors<Values> {
  const entries = Object.entries(errors).filter(([, text]) => text !== undefined);
  return Object.fromEntries(entries) as FormErrors<Values>;
}
