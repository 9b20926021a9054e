import type { en } from '../en';

export const recording: typeof en.recording = {
  indicator: {
    audioAndVideo: 'Optager lyd og video',
    audioOnly: 'Optager kun lyd',
    videoOnly: 'Optager kun video',
    videoPaused: 'Optager lyd, video på pause',
    audioPaused: 'Optager video, lyd på pause',
    starting: 'Starter optagelsen',
    paused: 'Optagelsen er på pause',
    denied: 'Optager ikke: ingen adgang til mikrofon eller kamera',
    notHere: 'Denne telefon optager ikke',
    saved: '{{duration}} gemt',
    audioSaved: '{{duration}} lyd gemt',
    nothingSaved: 'kun på telefonen',
    incomplete: 'en del gik tabt',
  },
  player: {
    play: 'Afspil optagelsen',
    pause: 'Sæt optagelsen på pause',
    enlarge: 'Gør billedet større',
    shrink: 'Gør billedet mindre',
    position: 'Tidspunkt i optagelsen',
    positionValue: '{{position}} af {{duration}}',
    audioOnly: 'Kun lyd',
    videoOnly: 'Ingen lyd',
    gaps_one: '1 hul i optagelsen · {{duration}}',
    gaps_other: '{{count}} huller i optagelsen · {{duration}}',
    failed: 'Denne del kunne ikke afspilles. Tjek, at du er online.',
    skip: 'Spring over',
  },
  deletion: {
    title: 'Slettes om {{duration}}',
    message: 'Gem en kopi, hvis du kan få brug for den.',
  },
  uploading_one:
    '1 del ligger stadig kun på denne telefon. Den sendes, når Bavn er åben og har forbindelse.',
  uploading_other:
    '{{count}} dele ligger stadig kun på denne telefon. De sendes, når Bavn er åben og har forbindelse.',
  incomplete: 'En del af optagelsen er ikke nået frem til Bavn.',
  none: 'Der er ingen optagelse af denne alarm.',
  expired: 'Optagelser slettes 48 timer efter, at alarmen begyndte.',
  copy: {
    save: 'Gem en kopi',
    preparing: 'Gør kopien klar',
    progress: '{{percent}} % · hold Bavn åben',
    cancel: 'Afbryd kopieringen',
    failed:
      'Kopien kunne ikke oprettes. Tjek, at der er plads på telefonen, og prøv igen.',
  },
  unsent: {
    explanation:
      'Optagelsen ligger kun på denne telefon. Du finder den under Historik indtil {{time}}. Derefter slettes den.',
    save: 'Gem optagelsen',
  },
  reminder: {
    title: 'Din optagelse slettes snart',
    body: 'Gem en kopi inden {{time}}, hvis du kan få brug for den.',
  },
  archiveReadme: `Optagelse af en alarm i Bavn

audio/, video/  Optagelsen i dele på cirka 10 sekunder. Videoen har ikke sin egen lyd.
audio.m3u, video.m3u  Åbn dem i en medieafspiller for at afspille delene i rækkefølge.
trail.csv  Telefonens positioner under alarmen.
alarm.json  Hvad der skete, og hvornår hver del blev optaget og modtaget af Bavn.
SHA256SUMS  Kontrolsummer, der viser, om en fil er ændret: sha256sum --check SHA256SUMS

Alle tidspunkter, også i filnavne, er i UTC.
`,
};
