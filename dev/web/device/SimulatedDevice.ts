import type { Unsubscribe } from '@bavn/app/src/ports/common';
import { createEmitter } from '../../inMemory/createEmitter';
import type { DevicePreset } from './devicePresets';
import {
  createDeviceState,
  type DeviceOutput,
  type DeviceState,
  type SystemDialog,
} from './deviceState';
import { getDeviceStateKey } from './storageKeys';

const MAX_OUTPUT_COUNT = 200;

/**
 * The hardware and OS state of one phone. It lives in localStorage, so it
 * outlives the app, and the phone's iframe shares it with the controls.
 */
export class SimulatedDevice {
  private readonly changes = createEmitter();
  private readonly storageKey: string;
  private cache: { json: string | null; state: DeviceState };

  constructor(readonly preset: DevicePreset) {
    this.storageKey = getDeviceStateKey(preset.id);
    const state = createDeviceState({ position: preset.position });
    this.cache = { json: null, state };
    this.updateState({});
    addEventListener('storage', ({ key }) => {
      if (key === this.storageKey) {
        this.changes.emit();
      }
    });
  }

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): DeviceState => {
    const json = localStorage.getItem(this.storageKey);
    if (json !== null && json !== this.cache.json) {
      const storedState = JSON.parse(json) as Partial<DeviceState>;
      this.cache = { json, state: { ...this.cache.state, ...storedState } };
    }
    return this.cache.state;
  };

  updateState(changes: Partial<DeviceState>): void {
    const state = { ...this.getState(), ...changes };
    localStorage.setItem(this.storageKey, JSON.stringify(state));
    this.changes.emit();
  }

  /** Calls `onChange` when the selected value changes, compared by its JSON. */
  watchState<Value>(
    selectValue: (state: DeviceState) => Value,
    onChange: (value: Value) => void,
  ): Unsubscribe {
    let previousJson = JSON.stringify(selectValue(this.getState()));
    return this.subscribe(() => {
      const value = selectValue(this.getState());
      const json = JSON.stringify(value);
      if (json !== previousJson) {
        previousJson = json;
        onChange(value);
      }
    });
  }

  getTimeMs(): number {
    return Date.now() + this.getState().clockOffsetMs;
  }

  recordOutput(kind: DeviceOutput['kind'], text: string): void {
    const output = {
      id: crypto.randomUUID(),
      kind,
      text,
    };
    this.updateState({
      outputs: [...this.getState().outputs, output].slice(-MAX_OUTPUT_COUNT),
    });
  }

  /** Resolves when `dialog` is dismissed or replaced. */
  showDialog(dialog: SystemDialog): Promise<void> {
    this.updateState({ dialog });
    return new Promise(resolve => {
      const unsubscribe = this.watchState(
        state => state.dialog,
        () => {
          unsubscribe();
          resolve();
        },
      );
    });
  }

  readonly dismissDialog = () => this.updateState({ dialog: null });
}

declare global {
  interface Window {
    /** Browser tests and the developer console control the phone through this. */
    simulatedDevice: SimulatedDevice;
  }
}
