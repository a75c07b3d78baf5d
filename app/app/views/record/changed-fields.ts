/** The fields that differ from what the form was opened with. Only those are sent. */
export const changedFields = <Fields extends object>(before: object, after: Fields) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(Reflect.get(before, name)),
    ),
  ) as Partial<Fields>;

export const isEmpty = (fields: object) => Object.keys(fields).length === 0;
