import { useState } from 'react';
import { TEST_PIN } from '../../broker/testIdentities';
import { DEVICE_PRESETS } from '../device/devicePresets';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { MaterialIcon } from '../MaterialIcon';
import { ControlPanel } from './ControlPanel';
import { OutputLog } from './OutputLog';
import './controlsDrawer.css';

function openDeviceWindow(id: string) {
  window.open(`/?device=${id}`, `device-${id}`, 'width=390,height=844');
}

/** Covers the status bar until its CSS animation ends. */
function SpeechCaption({ device }: { device: SimulatedDevice }) {
  const { outputs } = useDeviceState(device);
  const speech = outputs.findLast(({ kind }) => kind === 'speech');
  const [initialId] = useState(speech?.id);
  return (
    speech &&
    speech.id !== initialId && (
      <p key={speech.id} className="speech-caption">
        “{speech.text}”
      </p>
    )
  );
}

/** The controls of a phone that fills its window, opened from the status bar. */
export function ControlsDrawer({ device }: { device: SimulatedDevice }) {
  const [isOpen, setIsOpen] = useState(false);
  const [devices] = useState(() =>
    DEVICE_PRESETS.map(preset =>
      preset === device.preset ? device : new SimulatedDevice(preset),
    ),
  );
  const otherPresets = DEVICE_PRESETS.filter(
    preset => preset !== device.preset,
  );
  return (
    <aside aria-label="Simulator controls">
      {isOpen && (
        <div className="controls-drawer">
          <ControlPanel
            device={device}
            devices={devices}
            header={
              <header>
                <h2>Simulated phone {device.preset.id}</h2>
                Test PIN {TEST_PIN}
              </header>
            }
          />
          <section className="control-section">
            <h2>An alarm needs someone to hear it</h2>
            <div className="button-row">
              {otherPresets.map(({ id }) => (
                <button key={id} onClick={() => openDeviceWindow(id)}>
                  Open phone {id}
                </button>
              ))}
            </div>
          </section>
          <section className="control-section">
            <OutputLog device={device} />
          </section>
        </div>
      )}
      <button
        aria-expanded={isOpen}
        className="controls-button"
        onClick={() => setIsOpen(!isOpen)}
      >
        <span>
          <MaterialIcon name={isOpen ? 'close' : 'tune'} />
          Simulator
        </span>
      </button>
      <SpeechCaption device={device} />
    </aside>
  );
}
