// Starts the browser preview on the loopback interface. Arguments, such as `--port 8090`, go to the Expo CLI.
const { spawn } = require('node:child_process');
const path = require('node:path');

const projectDirectory = path.dirname(__dirname);
const cliArguments = ['start', projectDirectory, '--web', '--localhost', ...process.argv.slice(2)];

const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
  stdio: 'inherit',
  // With these variables the CLI makes no network request and opens no window.
  env: { BROWSER: 'none', ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
