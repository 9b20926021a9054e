import './base.css';
import { DEVICE_PRESETS } from './device/devicePresets';

const requestedId = new URLSearchParams(location.search).get('device');
const requestedPreset = DEVICE_PRESETS.find(({ id }) => id === requestedId);
const wideWindowQuery = matchMedia('(min-width: 960px)');

if (!requestedPreset) {
  wideWindowQuery.addEventListener('change', () => location.reload());
}

if (!requestedPreset && wideWindowQuery.matches) {
  const { renderMultiDevicePage } =
    await import('./multiDevice/MultiDevicePage');
  renderMultiDevicePage();
} else {
  const { bootDevice } = await import('./bootDevice');
  await bootDevice(requestedPreset ?? DEVICE_PRESETS[0]);
}
