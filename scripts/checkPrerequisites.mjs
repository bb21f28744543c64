// Runs before `npm run dev` and `npm test`, and stops them with one line that names the fix.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function checkNode() {
  const requiredVersion = parseInt(readFileSync('.nvmrc', 'utf8'), 10);
  if (parseInt(process.versions.node, 10) < requiredVersion) {
    throw new Error(`Install Node ${requiredVersion} or later; this is ${process.version}.`);
  }
}

function checkAppPackages() {
  const { dependencies, devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const missingName = Object.keys({ ...dependencies, ...devDependencies }).find(
    (name) => !existsSync(`node_modules/${name}`),
  );
  if (missingName) throw new Error(`Run "npm ci": the package ${missingName} is missing.`);
}

function checkServer() {
  const script = 'from dev.services import check_services; check_services()';
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', script], {
    encoding: 'utf8',
  });
  if (result.error) throw new Error('Install Poetry (pipx install poetry): it is not on PATH.');
  if (result.status === 0) return;

  const lastLine = result.stderr.trim().split('\n').at(-1);
  const serviceMessage = lastLine.split('ServiceError: ')[1];
  throw new Error(serviceMessage ?? `Run "poetry -C server install". ${lastLine}`);
}

try {
  checkNode();
  checkAppPackages();
  checkServer();
  if (process.argv.includes('--chromium')) {
    (await import('./preview/chromium.mjs')).findChromium();
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
