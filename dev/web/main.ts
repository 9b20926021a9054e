import './base.css';

const { bootDevice } = await import('./bootDevice');
await bootDevice(new URLSearchParams(location.search).get('device') ?? '1');
