import type { Mention, ScheduleFields } from './types';

/** Returns the combined fields of `mentions`, or null when two of them give one field different values. */
export function mergeMentions(mentions: Mention[]): ScheduleFields | null {
  if (mentions.length === 1) return mentions[0]?.fields ?? null;

  const mergedFields: ScheduleFields = {};
  for (const { fields } of mentions) {
    let key: keyof ScheduleFields;
    for (key in fields) {
      if (key in mergedFields && JSON.stringify(mergedFields[key]) !== JSON.stringify(fields[key])) return null;
    }
    Object.assign(mergedFields, fields);
  }
  return mergedFields;
}
