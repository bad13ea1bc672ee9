export interface BackgroundTasks {
  /**
   * Asks the operating system to run `task` periodically, at times that it chooses. Call it while the entry module
   * loads, because a background launch on Android renders nothing. A rejection of `task` is reported as a failed run.
   */
  registerPeriodicTask(task: () => Promise<void>): Promise<void>;
}
