import type { ComponentType } from 'react';
import { App } from './App';
import type { Ports } from './ports';
import { startServices } from './services/startServices';
import { createRuntime } from './store/createRuntime';

/** Services start outside React, so they keep running when Android destroys the activity. */
export function createApp(ports: Ports): ComponentType {
  const runtime = createRuntime(ports);
  startServices(runtime);
  return function Bavn() {
    return <App runtime={runtime} />;
  };
}
