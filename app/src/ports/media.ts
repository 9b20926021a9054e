export interface CapturedChunk {
  /** `FileStore` path of a complete file that plays on its own. */
  path: string;
  mimeType: string;
  /** Device time of the first sample. */
  startedAtMs: number;
  durationMs: number;
}

export interface CaptureOptions {
  /** `FileStore` directory for the chunk files; created when missing. */
  directory: string;
  chunkDurationMs: number;
  onChunk: (chunk: CapturedChunk) => void;
  /** The OS ended the capture, after any partial chunk. Start a new one. */
  onInterrupted: () => void;
}

export interface CaptureSession {
  /** Resolves after the final partial chunk has been delivered. */
  stop(): Promise<void>;
}

/** Captures one kind. Video has no sound: audio owns the microphone. */
export interface MediaCapture {
  /** Resolves once capturing; rejects when the device is denied or busy. */
  start(options: CaptureOptions): Promise<CaptureSession>;
}

/** Plays one audio or video chunk, and fills its parent. */
export interface MediaPlayerProps {
  url: string;
  headers: Record<string, string>;
  mimeType: string;
  isPlaying: boolean;
  /** Seeks on load and whenever the value changes. */
  seekToMs: number;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  onError: () => void;
}
