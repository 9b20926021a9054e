import { execFileSync } from 'node:child_process';

/** Builds `server/dist` once, for the tests that run the release's entry points. */
export default function buildRelease() {
  execFileSync('npm', ['run', '--silent', 'build']);
}
