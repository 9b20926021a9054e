import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { APP_DIRECTORY, REPOSITORY_ROOT } from '../paths';

const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');

/** Returns stdout. Throws, with stderr in the message, on a non-zero exit code. */
function runProgram(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNative(args: string[]): string {
  return runProgram(process.execPath, [
    path.join(NODE_MODULES, 'react-native/cli.js'),
    ...args,
  ]);
}

export function compileToBytecode(bundleFile: string): void {
  const hostDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  runProgram(
    path.join(
      NODE_MODULES,
      'hermes-compiler/hermesc',
      hostDirectory,
      'hermesc',
    ),
    ['-emit-binary', '-O', '-w', '-out', `${bundleFile}.hbc`, bundleFile],
  );
}
