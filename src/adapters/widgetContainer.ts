/** The directory that the app shares with the home-screen widget. docs/widget.md defines its files. */
export interface WidgetContainer {
  /** Returns the names of all files in the intents directory. */
  listIntentFiles(): Promise<string[]>;
  readIntentFile(fileName: string): Promise<string>;
  deleteIntentFile(fileName: string): Promise<void>;
  /** Replaces the snapshot without exposing a partly written one to the widget. */
  writeSnapshot(text: string): Promise<void>;
  /** Makes every placed widget read the files again. */
  reloadWidgets(): Promise<void>;
}
