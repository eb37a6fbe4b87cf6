/** An edit sends only its changed fields, so that it keeps other people's edits to the rest. */
export function pickChangedFields<Fields extends object>(
  original: { [Name in keyof NoInfer<Fields>]?: unknown },
  fields: Fields
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== original[name as keyof Fields]
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
