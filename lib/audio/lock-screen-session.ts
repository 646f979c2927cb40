export interface LockScreenHandlers {
  /** Called when the lock screen, a headset or a phone call starts or pauses playback. */
  readonly onPlayingChange: (isPlaying: boolean) => void;
  /** Called twice a second during playback, also while timers are suspended. */
  readonly onTick: () => void;
}

export interface LockScreenSession {
  update(isPlaying: boolean, title: string, subtitle: string): void;
  close(): void;
}
