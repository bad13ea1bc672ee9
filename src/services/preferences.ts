import { DEFAULT_PREFERENCES } from '@/constants/preferences';
import { readSetting, writeSetting } from '@/db/settingRepository';
import type { Preferences } from '@/types/preferences';

import type { ServiceContext } from './context';

const SETTING_KEY = 'preferences';

export async function loadPreferences({ database }: ServiceContext): Promise<Preferences> {
  const stored = await database.runRead((sql) => readSetting<Partial<Preferences>>(sql, SETTING_KEY));
  return { ...DEFAULT_PREFERENCES, ...stored };
}

export function savePreferences({ database }: ServiceContext, changes: Partial<Preferences>): Promise<void> {
  return database.runWrite(async (sql) => {
    const stored = await readSetting<Partial<Preferences>>(sql, SETTING_KEY);
    await writeSetting(sql, SETTING_KEY, { ...stored, ...changes });
  });
}
