import { createEmitter } from '../../inMemory/createEmitter';

/** Buffers values until the first subscription, as an OS does while an app launches. */
export function createBufferedEmitter<Value>() {
  const emitter = createEmitter<Value>();
  const buffer: Value[] = [];
  let hasSubscribed = false;
  return {
    emit: (value: Value) => {
      if (hasSubscribed) {
        emitter.emit(value);
      } else {
        buffer.push(value);
      }
    },
    subscribe: (handler: (value: Value) => void) => {
      hasSubscribed = true;
      queueMicrotask(() => buffer.splice(0).forEach(emitter.emit));
      return emitter.subscribe(handler);
    },
  };
}
