import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the name and text of each file in `fixtures/widget/<directoryName>`. */
export function readWidgetFixtures(directoryName: string): { fileName: string; text: string }[] {
  const directory = path.join(__dirname, '../../fixtures/widget', directoryName);
  return readdirSync(directory).map((fileName) => ({
    fileName,
    text: readFileSync(path.join(directory, fileName), 'utf8'),
  }));
}
