export const recording = {
  indicator: {
    audioAndVideo: 'Recording sound and video',
    audioOnly: 'Recording sound only',
    videoOnly: 'Recording video only',
    videoPaused: 'Recording sound, video paused',
    audioPaused: 'Recording video, sound paused',
    starting: 'Starting the recording',
    paused: 'Recording paused',
    denied: 'Not recording: no access to microphone or camera',
    notHere: 'This phone is not recording',
    saved: '{{duration}} saved',
    audioSaved: '{{duration}} of sound saved',
    nothingSaved: 'only on this phone',
    incomplete: 'a part was lost',
  },
  player: {
    play: 'Play the recording',
    pause: 'Pause the recording',
    enlarge: 'Enlarge the picture',
    shrink: 'Shrink the picture',
    position: 'Position in the recording',
    positionValue: '{{position}} of {{duration}}',
    audioOnly: 'Sound only',
    videoOnly: 'No sound',
    gaps_one: '1 gap in the recording · {{duration}}',
    gaps_other: '{{count}} gaps in the recording · {{duration}}',
    failed: 'This part could not be played. Check your connection.',
    skip: 'Skip it',
  },
  deletion: {
    title: 'Deleted in {{duration}}',
    message: 'Save a copy if you may need it.',
  },
  uploading_one:
    '1 part is still only on this phone. It is uploaded while Bavn is open and online.',
  uploading_other:
    '{{count}} parts are still only on this phone. They are uploaded while Bavn is open and online.',
  incomplete: 'Part of the recording has not reached Bavn.',
  none: 'There is no recording of this alarm.',
  expired: 'Recordings are deleted 48 hours after the alarm began.',
  copy: {
    save: 'Save a copy',
    preparing: 'Preparing the copy',
    progress: '{{percent}} % · keep Bavn open',
    cancel: 'Cancel the copy',
    failed:
      'The copy could not be made. Check that the phone has free space, and try again.',
  },
  unsent: {
    explanation:
      'The recording is only on this phone. It stays under History until {{time}}, and is then deleted.',
    save: 'Save the recording',
  },
  reminder: {
    title: 'Your recording is deleted soon',
    body: 'Save a copy before {{time}} if you may need it.',
  },
  archiveReadme: `Recording of an alarm in Bavn

audio/, video/  The recording, in parts of about 10 seconds. The video has no sound of its own.
audio.m3u, video.m3u  Open these in a media player to play the parts in order.
trail.csv  The phone's positions during the alarm.
alarm.json  What happened, and when each part was recorded and received by Bavn.
SHA256SUMS  Checksums that show whether a file has changed: sha256sum --check SHA256SUMS

All times, also those in file names, are in UTC.
`,
};
