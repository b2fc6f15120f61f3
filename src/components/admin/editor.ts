/** The `id` of a record that is being created. */
export const NEW_RECORD_ID = "new";

/** The props of a form that is shown either beside its list or as a route of its own. */
export interface EditorProps {
  id: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (id: string) => void;
  /** Undefined while the list is visible beside the editor. */
  onBack?: () => void;
}

/** Only edited fields are sent, so that a concurrent change to another field is preserved. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: { [Field in keyof Values]?: boolean },
): Partial<Values> {
  const entries = Object.entries(values).filter(([field]) => dirtyFields[field as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}
