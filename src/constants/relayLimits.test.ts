import { MAX_CATEGORY_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PREVIOUS_SCHEDULES, MAX_TITLE_LENGTH } from './limits';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from './sync';
import openApi from '../../server/openapi.json';

const { CategoryRecord, PushRequest, SubtaskRecord, TaskRecord } = openApi.components.schemas;

it.each([
  ['task title length', MAX_TITLE_LENGTH, TaskRecord.properties.title.maxLength],
  ['sub-task title length', MAX_TITLE_LENGTH, SubtaskRecord.properties.title.maxLength],
  ['notes length', MAX_NOTES_LENGTH, TaskRecord.properties.notes.anyOf[0]?.maxLength],
  ['category name length', MAX_CATEGORY_NAME_LENGTH, CategoryRecord.properties.name.maxLength],
  ['previous schedule count', MAX_PREVIOUS_SCHEDULES, TaskRecord.properties.previousSchedules.maxItems],
  ['push record count', MAX_PUSH_RECORDS, PushRequest.properties.records.maxItems],
  ['push body size', MAX_PUSH_BYTES, PushRequest['x-maxBodyBytes']],
])('the app and the relay agree on the maximum %s', (_name, appLimit, relayLimit) => {
  expect(appLimit).toBe(relayLimit);
});
