import { execa, type ExecaChildProcess, type ExecaError } from 'execa';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createSampleManuals, type Publication } from '../sampleManuals/createSampleManuals';
import { createDatabaseIfMissing } from './databases';

interface ManualServerOptions {
  databaseUrl: string;
  /** Receives the binary, the sample PDFs and the published files. */
  workingDirectory: string;
  port: number;
}

type RunCommand = (...args: string[]) => ExecaChildProcess;

const serverDirectory = path.resolve(__dirname, '../../server');

/** The binary is spawned directly, because `go run` does not forward SIGTERM. */
async function buildServer(binaryPath: string) {
  await execa('go', ['-C', serverDirectory, 'build', '-o', binaryPath, './cmd/manualserver']).catch(
    (error: ExecaError & { code?: string }) => {
      if (error.code !== 'ENOENT') throw error;
      throw new Error('Go is not on PATH. Install the version that server/go.mod names.');
    },
  );
}

async function publishManual(runCommand: RunCommand, directory: string, manual: Publication) {
  const filePath = path.join(directory, `${manual.documentKey}.pdf`);
  await writeFile(filePath, manual.bytes);
  const versionFlags = [`--document-key=${manual.documentKey}`, `--version=${manual.version}`];
  const publishArgs = [
    'publish',
    ...versionFlags,
    `--file=${filePath}`,
    `--title=${manual.title}`,
    `--kind=${manual.kind}`,
    `--drive-model=${manual.driveModel}`,
  ];
  await runCommand(...publishArgs).catch(async (error: ExecaError) => {
    // A change of the simulator's data changes a sample's bytes under the same version.
    if (!error.stderr.includes('different content')) throw error;
    await runCommand('unpublish', ...versionFlags);
    await runCommand(...publishArgs);
  });
}

/** Resolves to the address in the server's first log record. */
function waitForAddress(server: ExecaChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    // The reader also drains the request log, which would otherwise fill the pipe.
    createInterface(server.stdout!).once('line', (line) => resolve(JSON.parse(line).address));
    server.catch(reject);
  });
}

/** Runs the Go server on a migrated database, with the sample manuals published. */
export async function startManualServer(options: ManualServerOptions) {
  const { databaseUrl, workingDirectory, port } = options;
  const binaryPath = path.join(workingDirectory, 'manualserver');
  const sampleDirectory = path.join(workingDirectory, 'samples');
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MANUALS_DIRECTORY: path.join(workingDirectory, 'published'),
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
  };
  const runCommand: RunCommand = (...args) => execa(binaryPath, args, { env });

  await createDatabaseIfMissing(databaseUrl);
  await mkdir(sampleDirectory, { recursive: true });
  const [, samples] = await Promise.all([buildServer(binaryPath), createSampleManuals()]);
  await runCommand('migrate');
  for (const sample of samples) await publishManual(runCommand, sampleDirectory, sample);

  // execa ends the child when this process exits.
  const server = execa(binaryPath, ['serve'], { env, buffer: false, stderr: 'inherit' });
  const exited = server.then(
    () => undefined,
    () => undefined,
  );
  return {
    origin: `http://${await waitForAddress(server)}`,
    exited,
    async stop() {
      server.kill();
      await exited;
    },
  };
}
