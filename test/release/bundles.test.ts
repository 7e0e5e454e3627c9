import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

function readFiles(directory: string): Buffer[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
}

/** One string from each file under dev/ that holds an emulator setting, a stand-in or a sample account. */
const DEV_MARKERS = {
  'dev/emulatorConfig.ts': 'demo-firstfoot',
  'dev/app/createEmulatorBackend.ts': 'operator@example.org',
  'dev/functions/messageLog.ts': '.outbox.jsonl',
  'dev/functions/phrasebook.json': 'Wo ist die Apotheke',
  'dev/functions/sampleRateFeed.ts': 'SAMPLE_RATES',
  'dev/samples/members.ts': 'amira@example.org',
};

it.each(Object.entries(DEV_MARKERS))('%s still holds its marker', (file, marker) => {
  expect(readFileSync(file, 'utf8')).toContain(marker);
});

describe.each(['dist/android', 'dist/ios', 'dist/web', 'functions/lib'])('%s', (directory) => {
  const bundle = Buffer.concat(readFiles(directory));

  it('holds the product', () => {
    expect(bundle.includes('requestSignInCode')).toBe(true);
  });

  it('holds nothing from dev/', () => {
    expect(Object.values(DEV_MARKERS).filter((marker) => bundle.includes(marker))).toEqual([]);
  });
});

it('keeps the Android bytecode and assets within 10.4 MB', () => {
  expect(Buffer.concat(readFiles('dist/android')).length).toBeLessThanOrEqual(10_400_000);
});

it('keeps the scripts that the web page starts with within 850 kB gzipped', () => {
  const scriptPaths = [...readFileSync('dist/web/index.html', 'utf8').matchAll(/src="([^"]+\.js)"/g)].map(
    (match) => match[1],
  );
  const byteCount = scriptPaths.reduce(
    (sum, scriptPath) => sum + gzipSync(readFileSync(`dist/web${scriptPath}`)).length,
    0,
  );
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(850_000);
});
