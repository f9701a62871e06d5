// Runs the test files named in the arguments in this process, in order, each as one suite.
// `node --test` starts a process per file, and loading the server's modules takes longer than
// most files' tests do.
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const runFile = (path: string) =>
  new Promise<void>(resolve => {
    describe(path, async () => {
      after(() => resolve());
      await import(pathToFileURL(path).href);
    });
  });

for (const path of process.argv.slice(2)) {
  await runFile(path);
}
