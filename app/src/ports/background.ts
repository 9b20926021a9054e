export interface BackgroundTask {
  /** Whether the task needs the microphone and camera as well as location. */
  isRecording: boolean;
  /** Localized texts of Android's foreground-service notification. */
  channelName: string;
  title: string;
  body: string;
}

export interface BackgroundService {
  /** Starts the service or updates the running one. `null` stops it. */
  setTask(task: BackgroundTask | null): Promise<void>;
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
}
