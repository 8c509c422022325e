import { spawnSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { openGateway } from '../../dev/gateway';

test('a taken port gets one line that says what to do', async () => {
  const { port, close } = await openGateway('127.0.0.1', 0);
  onTestFinished(close);
  const args = ['--import', 'tsx', 'dev/main.ts', `--port=${port}`];
  expect(spawnSync(process.execPath, args, { encoding: 'utf8' })).toMatchObject({
    status: 1,
    stderr: `Port ${port} is taken. Stop what uses it, or run: npm run dev -- --port ${port + 1}\n`,
  });
});
