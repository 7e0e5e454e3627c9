import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { loadContent } from '../../../scripts/content/loadContent';

export const GUIDE_FILE = 'DE/guides/registration.md';

export const VALID_FILES = {
  'DE/country.yaml': `name: Germany
currency: EUR
languages: [de]
timeZones: [Europe/Berlin]
emergencyNumbers:
  - number: '112'
    label: Ambulance and fire
    kind: emergency
    note: Day and night.
`,
  'DE/glossary.yaml': `- term: Bürgeramt
  definition: The town office.
  guide: registration
`,
  'DE/journey.yaml': `- id: register
  title: Register your address
  description: Go to the Bürgeramt.
  movers: [studying]
  phase: firstDays
  guide: registration
`,
  [GUIDE_FILE]: `---
title: Register your address
topic: arrival
summary: Register within 2 weeks.
keywords: [Anmeldung]
lastReviewedAt: 2027-01-08
sources:
  - title: Registration Act
    url: https://example.org/act#17
    publisher: Ministry
---

## Steps

Go to the Bürgeramt
with your passport.
`,
};

export function editFile(file, searchText, replacement) {
  if (!VALID_FILES[file].includes(searchText)) throw new Error(`${file} does not contain "${searchText}"`);
  return { [file]: VALID_FILES[file].replace(searchText, replacement) };
}

export function buildJourneyFile(...steps) {
  const defaults = {
    title: 'Step',
    description: 'Text.',
    movers: ['studying'],
    phase: 'firstDays',
    guide: 'registration',
  };
  return { 'DE/journey.yaml': stringify(steps.map((step) => ({ ...defaults, ...step }))) };
}

/** Loads `VALID_FILES` with `changedFiles` over them from a temporary directory. `null` omits a file. */
export function loadFiles(changedFiles = {}) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'firstfoot-content-'));
  try {
    for (const [file, data] of Object.entries({ ...VALID_FILES, ...changedFiles })) {
      if (data === null) continue;
      mkdirSync(path.join(rootDirectory, path.dirname(file)), { recursive: true });
      writeFileSync(path.join(rootDirectory, file), data);
    }
    return loadContent(rootDirectory);
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}
